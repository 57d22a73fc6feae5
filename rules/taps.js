import { dropOf, pickupOf } from './stops.js';

/** A tap further than this from where it belongs is questioned. It takes in an airport's car parks. */
export const NEAR_TAP_M = 1000;

/** What a driver may say of a distant tap. Only "Complete" can be `got_out_here`. */
export const TAP_ANSWERS = ['position_wrong', 'got_out_here'];

const PLACES = { arrived: pickupOf, in_progress: pickupOf, completed: dropOf };

/** Where the tap for `status` belongs, or null for one that may be made anywhere. */
export const placeOfTap = (trip, status) => PLACES[status]?.(trip) ?? null;
