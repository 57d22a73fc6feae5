import bookingEn from './parts/booking.en.json';
import bookingFr from './parts/booking.fr.json';
import driverEn from './parts/driver.en.json';
import driverFr from './parts/driver.fr.json';
import liveEn from './parts/live.en.json';
import liveFr from './parts/live.fr.json';
import shellEn from './parts/shell.en.json';
import shellFr from './parts/shell.fr.json';

export const en = { ...shellEn, ...bookingEn, ...liveEn, ...driverEn };
export const fr = { ...shellFr, ...bookingFr, ...liveFr, ...driverFr };
