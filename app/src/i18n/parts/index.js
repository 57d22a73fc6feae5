import shellEn from './shell.en.json';
import shellFr from './shell.fr.json';
import bookingEn from './booking.en.json';
import bookingFr from './booking.fr.json';
import incidentsEn from './incidents.en.json';
import incidentsFr from './incidents.fr.json';
import moneyEn from './money.en.json';
import moneyFr from './money.fr.json';
import trackingEn from './tracking.en.json';
import trackingFr from './tracking.fr.json';
import driverEn from './driver.en.json';
import driverFr from './driver.fr.json';
import deskEn from './desk.en.json';
import deskFr from './desk.fr.json';

export const en = {
  ...shellEn,
  ...bookingEn,
  ...incidentsEn,
  ...moneyEn,
  ...trackingEn,
  ...driverEn,
  ...deskEn,
};
export const fr = {
  ...shellFr,
  ...bookingFr,
  ...incidentsFr,
  ...moneyFr,
  ...trackingFr,
  ...driverFr,
  ...deskFr,
};
