export { MapView } from './MapView';
export { KeptMap } from './KeptMap';
