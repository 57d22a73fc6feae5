import { DriverOverlay, driverScreens } from './driverScreens';
import { liveScreens } from './liveScreens';
import { SignedInStack } from './SignedInStack';

const SCREENS = [...driverScreens, ...liveScreens.filter(({ name }) => name === 'Chat')];

export const DriverStack = () => <SignedInStack screens={SCREENS} Overlay={DriverOverlay} />;
