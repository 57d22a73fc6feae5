import { DAY, HOUR, MINUTE, SECOND } from './time.js';

export const LANGUAGES = ['fr', 'en'];
export const VEHICLE_CLASSES = ['sedan', 'van'];
export const PURPOSES = ['airport', 'resort', 'short', 'business', 'sightseeing', 'event'];

export const MAX_PASSENGERS = { sedan: 4, van: 7 };
export const MAX_LUGGAGE = 10;
export const SEDAN_BAGS = 3;
export const MAX_NOTE_LENGTH = 300;
export const MAX_MESSAGE_LENGTH = 1000;
/** Room for a pasted link to a map. */
export const MAX_SEARCH_LENGTH = 4000;
export const MAX_SAVED_PLACES = 50;
export const MAX_CARDS = 10;
export const MAX_UPCOMING_TRIPS = 100;
export const PAGE_SIZE = 20;

export const CODE_LENGTH = 6;
export const BACKUP_CODE_LENGTH = 20;
export const CODE_LIFE = 10 * MINUTE;
export const CODE_TRIES = 5;
export const QUOTE_LIFE = 10 * MINUTE;

export const MIN_SCHEDULE_LEAD = 30 * MINUTE;
export const MAX_SCHEDULE_LEAD = 90 * DAY;
export const RELEASE_LEAD = 15 * MINUTE;
export const REMINDER_LEAD = HOUR;
export const HOLD_RENEWAL_LEAD = 48 * HOUR;
export const NEW_CARD_DEADLINE_LEAD = 3 * HOUR;

export const OFFER_LIFE = 30 * SECOND;
export const MAX_OFFERS = 5;
export const SEARCH_LIFE = 5 * MINUTE;

export const FIX_INTERVAL = 5 * SECOND;
export const STALE_AFTER = 60 * SECOND;
export const MAX_EARLIER_FIXES = 1000;
export const TRACE_LIFE = 30 * DAY;
