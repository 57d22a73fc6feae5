import { decode } from '@mapbox/polyline';
import { Platform } from 'react-native';
import { metresBetween } from '#rules/geo.js';
import { fetchNavigation } from '../services/driving';
import { nearestIndex } from '../utils/legLine';
import { openLink } from './openLink';

/** As many as Google Maps takes in a phone's browser. */
const SPARE_WAYPOINTS = 3;
/** A shorter way than this needs no waypoints. */
const WAYPOINTS_FROM_M = 3000;

const pair = ({ lat, lng }) => `${lat},${lng}`;

/** Of the usual apps, only Google Maps takes waypoints in a link on every phone. */
function navigationUrl({ destination, waypoints }) {
  const to = pair(destination);
  if (waypoints.length === 0 && Platform.OS === 'ios') {
    return `https://maps.apple.com/?daddr=${to}&dirflg=d`;
  }
  if (waypoints.length === 0 && Platform.OS === 'android') return `geo:${to}?q=${to}`;
  const via = waypoints.length > 0 && encodeURIComponent(waypoints.map(pair).join('|'));
  const link = `https://www.google.com/maps/dir/?api=1&destination=${to}&travelmode=driving`;
  return via ? `${link}&waypoints=${via}` : link;
}

/** Points spread over what is left of our own line, which follows open roads. */
function waypointsAhead(route, car) {
  const line = route ? decode(route).map(([lat, lng]) => ({ lat, lng })) : [];
  const ahead = car ? line.slice(nearestIndex(line, car)) : line;
  if (ahead.length === 0 || metresBetween(ahead[0], ahead.at(-1)) < WAYPOINTS_FROM_M) return [];
  const share = ahead.length / (SPARE_WAYPOINTS + 1);
  const picks = Array.from({ length: SPARE_WAYPOINTS }, (_, i) => Math.floor((i + 1) * share));
  return [...new Set(picks)].map((index) => ahead[index]);
}

/**
 * Hands the leg to another app, with the server's waypoints round closed passes. When the server
 * cannot be asked, or has not heard that this leg began, the line on the phone gives them.
 */
export async function openNavigationApp({ trip, goal, route, car }) {
  const fromServer =
    trip.unsent || trip.stray ? null : await fetchNavigation(trip.id).catch(() => null);
  const way = fromServer ?? { destination: goal, waypoints: waypointsAhead(route, car) };
  await openLink(navigationUrl(way));
}
