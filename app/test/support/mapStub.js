import { View } from 'react-native';

let shown = null;

/** Stands in for the map in every screen's test, and records what it was asked to draw. */
export function MapView(props) {
  record(props);
  return <View testID="map" />;
}

export const KeptMap = ({ children }) => children;

function record(props) {
  shown = props;
}

/** The props of the map that rendered last: its markers, its line and its callbacks. */
export const shownMap = () => shown;
