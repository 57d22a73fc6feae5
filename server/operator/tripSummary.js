import { tripRecordReply } from '../trips/replies.js';
import { trips } from '../trips/tables.js';

// Enough of a trip to recognise it, in a list of something else.

const FIELDS = [
  'id',
  'status',
  'pickupAt',
  'pickupAddress',
  'dropAddress',
  'flightNumber',
  'vehicleClass',
  'passengers',
];

const each = (valueOf) => Object.fromEntries(FIELDS.map((field) => [field, valueOf(field)]));

export const tripSummary = each((field) => trips[field]);
export const tripSummaryReply = tripRecordReply.pick(each(() => true));
