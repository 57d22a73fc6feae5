// All that lies beyond sign-in, fetched on the web as one later file. Split by role, what the roles
// share (the map, the sheet, animation) would be moved by Expo into a file that sign-in loads too.
export { preloadMap } from '../components/map/preloadMap';
export { DriverStack } from './DriverStack';
export { NewAccountStack } from './NewAccountStack';
export { OperatorStack } from './OperatorStack';
export { RiderStack } from './RiderStack';
