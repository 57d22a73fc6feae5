import { after, DAY, MINUTE, msBetween, roundedUp } from './time.js';

/** The ICAO and IATA codes of the airlines that fly to Geneva, Lyon, Grenoble or Chambéry. */
// prettier-ignore
const AIRLINES = {
  ACA: 'AC', AEA: 'UX', AEE: 'A3', AFR: 'AF', ASL: 'JU', AUA: 'OS', AUR: 'GR', BAW: 'BA', BEL: 'SN',
  BTI: 'BT', CCA: 'CA', CCM: 'XK', CES: 'MU', CFE: 'BA', CFG: 'DE', CRL: 'SS', CTN: 'OU', DAH: 'AH',
  DAL: 'DL', DLA: 'EN', DLH: 'LH', EDW: 'WK', EFW: 'BA', EIN: 'EI', EJU: 'U2', ELY: 'LY', ENT: 'E4',
  ETD: 'EY', ETH: 'ET', EWG: 'EW', EXS: 'LS', EZS: 'U2', EZY: 'U2', FIN: 'AY', FPO: '5O', GFA: 'GF',
  HOP: 'A5', IBE: 'IB', IBS: 'I2', ICE: 'FI', ISR: '6H', ITY: 'AZ', KAC: 'KU', KLM: 'KL', KMM: 'KM',
  LBT: 'BJ', LGL: 'LG', LOT: 'LO', MAC: '3O', MAU: 'MK', MEA: 'ME', MSR: 'MS', NAX: 'DY', NOZ: 'DY',
  NSZ: 'D8', OAW: '2L', PGT: 'PC', QTR: 'QR', RAM: 'AT', RJA: 'RJ', RUK: 'RK', RYR: 'FR', SAS: 'SK',
  SEH: 'GQ', SVA: 'SV', SWR: 'LX', SXS: 'XQ', TAP: 'TP', TAR: 'TU', TFL: 'OR', THY: 'TK', TJT: 'T7',
  TOM: 'BY', TRA: 'HV', TSC: 'TS', TVF: 'TO', UAE: 'EK', UAL: 'UA', VLG: 'VY', VOE: 'V7', WMT: 'W4',
  WUK: 'W9', WZZ: 'W6',
};

/** Tickets print EZY8467 for U28467. All of easyJet's companies sell their flights as U2. */
export const withTwoCharacterAirline = (flightNumber) =>
  flightNumber.replace(/^[A-Z]{3}(?=\d{1,4}$)/, (airline) => AIRLINES[airline] ?? airline);

const EXIT_MIN = { walk: 30, bags: 15, skis: 15 };

/** From the landing to the arrivals hall: passports, then the belt, then the outsize counter. */
export const exitMinutes = ({ luggage, skis }) =>
  EXIT_MIN.walk + (luggage > 0 || skis ? EXIT_MIN.bags : 0) + (skis ? EXIT_MIN.skis : 0);

/** The pickup to propose for a flight, on a round five minutes. */
export const pickupAfterLanding = (landsAt, party) =>
  roundedUp(after(landsAt, exitMinutes(party) * MINUTE));

export function followsLanding(pickupAt, landsAt) {
  const wait = msBetween(landsAt, pickupAt);
  return wait >= 0 && wait <= DAY;
}

/** When a trip's flight lands: as the rider said, or else judging by the pickup. */
export const landingOf = (trip) =>
  trip.landsAt ? new Date(trip.landsAt) : after(trip.pickupAt, -exitMinutes(trip) * MINUTE);
