/** From a position as expo-location and browsers give it. A negative value stands for unknown. */
export function toReading({ coords, timestamp }) {
  const known = (value) => (Number.isFinite(value) && value >= 0 ? value : null);
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    heading: known(coords.heading),
    speed: known(coords.speed),
    accuracy: known(coords.accuracy),
    time: timestamp,
  };
}
