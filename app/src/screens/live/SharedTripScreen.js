export const SharedTripScreen = () => null;
