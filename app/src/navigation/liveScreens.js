export const liveScreens = [];
export const RiderOverlay = () => null;
