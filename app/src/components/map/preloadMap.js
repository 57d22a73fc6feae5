/** On a phone the map's code is part of the app. */
export const preloadMap = async () => {};
