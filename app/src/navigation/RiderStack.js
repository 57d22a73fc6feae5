import { bookingScreens } from './bookingScreens';
import { liveScreens } from './liveScreens';
import { SignedInStack } from './SignedInStack';

const SCREENS = [...bookingScreens, ...liveScreens];

export const RiderStack = () => <SignedInStack screens={SCREENS} />;
