import accounts from './accounts.js';
import booking from './booking.js';
import desk from './desk.js';
import dispatch from './dispatch.js';
import fields from './fields.js';
import incidents from './incidents.js';
import payments from './payments.js';
import plan from './plan.js';
import requests from './requests.js';
import trips from './trips.js';

/** Each has its text in both languages, and its HTTP `status` where that is not 422. */
const REFUSALS = {
  ...accounts,
  ...booking,
  ...desk,
  ...dispatch,
  ...fields,
  ...incidents,
  ...payments,
  ...plan,
  ...requests,
  ...trips,
};

/** A key is a refusal's code, or `code.variant` for another wording of the same code. */
export const isRefusalKey = (key) => Object.hasOwn(REFUSALS, key);

export const refusalCode = (key) => key.split('.')[0];

export const refusalStatus = (key) => REFUSALS[refusalCode(key)]?.status ?? 422;

export function refusalText(key, language, details = {}) {
  const text = REFUSALS[key][language];
  return typeof text === 'function' ? text(details) : text;
}
