export const MAPBOX_TOKEN = process.env.EXPO_PUBLIC_MAPBOX_TOKEN;
