import { and, eq } from 'drizzle-orm';
import { users, vehicles } from '../accounts/tables.js';
import { lockUser, readUser, selectUsers, withVehicle } from '../accounts/users.js';
import { clearAlerts, raiseAlert } from '../alerts/alerts.js';
import { Refusal } from '../base/refusal.js';
import { pageBy } from '../db/paging.js';
import { inTransaction } from '../db/transaction.js';
import { notify } from '../notifications/notify.js';
import { refuseIfTripOpen, tripHasDriver } from '../trips/open.js';
import { trips } from '../trips/tables.js';
import { changeStanding } from './roles.js';

const wasApproved = ({ driverStatus }) =>
  driverStatus === 'approved' || driverStatus === 'suspended';

const differs = (stored, given = {}) =>
  Object.keys(given).some((field) => stored?.[field] !== given[field]);

async function lockPerson(tx, id) {
  await lockUser(tx, id);
  return readUser(tx, id);
}

async function lockDriver(tx, id) {
  const driver = await lockPerson(tx, id);
  if (driver.role !== 'driver') throw new Refusal('not_found');
  return driver;
}

/** Coming trips go back to the plan by themselves, but not one whose rider is watching the car. */
async function refuseIfDriving({ db }, id, refusal) {
  if (await db.$count(trips, and(eq(trips.driverId, id), tripHasDriver)))
    throw new Refusal(refusal);
}

const saveVehicle = ({ db }, driverId, vehicle) =>
  db
    .insert(vehicles)
    .values({ driverId, ...vehicle })
    .onConflictDoUpdate({ target: vehicles.driverId, set: vehicle });

/** A working driver's own dates count at once, and an operator is asked to check them. */
async function takeOwnPapers(tx, driver, papers, changes) {
  const user = await changeStanding(
    tx,
    driver.id,
    { ...changes, papers: { ...driver.papers, ...papers } },
    driver,
  );
  if (wasApproved(user) && differs(driver.papers, papers)) {
    await clearAlerts(tx, 'papers_to_check', { driverId: driver.id });
    await raiseAlert(tx, 'papers_to_check', { driverId: driver.id });
  }
  return user;
}

export const givePapers = (service, id, papers) =>
  inTransaction(service, async (tx) => takeOwnPapers(tx, await lockDriver(tx, id), papers));

/** A new licence or vehicle has to be approved again. Applying again does not end a suspension. */
export const applyToDrive = (service, id, { licenceNumber, vehicle, papers }) =>
  inTransaction(service, async (tx) => {
    const user = await lockPerson(tx, id);
    const isSame = user.licenceNumber === licenceNumber && !differs(user.vehicle, vehicle);
    if (isSame && wasApproved(user)) return takeOwnPapers(tx, user, papers);
    if (user.role === 'driver') await refuseIfDriving(tx, id, 'trip_active');
    else await refuseIfTripOpen(tx, id);
    await saveVehicle(tx, id, vehicle);
    const driverStatus = user.driverStatus === 'suspended' ? 'suspended' : 'pending';
    return takeOwnPapers(tx, user, papers, { role: 'driver', driverStatus, licenceNumber });
  });

export const withdrawApplication = (service, id) =>
  inTransaction(service, async (tx) => {
    const user = await lockUser(tx, id);
    if (wasApproved(user)) throw new Refusal('already_approved');
    await tx.db.delete(vehicles).where(eq(vehicles.driverId, id));
    return changeStanding(
      tx,
      id,
      { role: 'rider', driverStatus: null, licenceNumber: null, papers: {} },
      user,
    );
  });

async function setStatus(tx, operator, driver, driverStatus, news) {
  if (driver.driverStatus === driverStatus) return driver;
  if (driverStatus !== 'approved') await refuseIfDriving(tx, driver.id, 'trip_active.driver');
  await notify(tx, driver.id, news, {});
  return changeStanding(tx, driver.id, { driverStatus }, operator);
}

export const decideApplication = (service, id, approved, operator) =>
  inTransaction(service, async (tx) => {
    const status = approved ? 'approved' : 'rejected';
    return setStatus(tx, operator, await lockDriver(tx, id), status, `application_${status}`);
  });

export const setSuspension = (service, id, suspended, operator) =>
  inTransaction(service, async (tx) => {
    const driver = await lockDriver(tx, id);
    if (!wasApproved(driver)) throw new Refusal('not_approved');
    return suspended
      ? setStatus(tx, operator, driver, 'suspended', 'suspended')
      : setStatus(tx, operator, driver, 'approved', 'reinstated');
  });

/** What an operator enters needs no approval. */
export const changeDriver = (service, id, { vehicle, papers, ...changes }, operator) =>
  inTransaction(service, async (tx) => {
    const driver = await lockDriver(tx, id);
    if (differs(driver.vehicle, vehicle)) {
      await refuseIfDriving(tx, id, 'trip_active.driver');
      await saveVehicle(tx, id, vehicle);
      await notify(tx, id, 'car_changed', {});
    }
    if (papers) await clearAlerts(tx, 'papers_to_check', { driverId: id });
    return changeStanding(
      tx,
      id,
      { ...changes, papers: { ...driver.papers, ...papers } },
      operator,
    );
  });

export async function listDrivers(service, { status, cursor }) {
  const page = pageBy(users, 'createdAt', { cursor });
  const rows = await selectUsers(service)
    .where(and(eq(users.driverStatus, status), page.where))
    .orderBy(...page.orderBy)
    .limit(page.limit);
  const { rows: drivers, next } = page.cut(rows.map(withVehicle));
  return { drivers, next };
}
