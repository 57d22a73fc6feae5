/** A time of day on the tests' first day, 13 January, in the Alps. */
export const at = (clock, day = 13) => new Date(`2027-01-${day}T${clock}+01:00`);

export const iso = (...time) => at(...time).toISOString();

export const alertsOf = async (operator, kind) =>
  (await operator.get('/alerts')).alerts.filter((alert) => alert.kind === kind);

/** The person's notifications of this type, newest first, each as its title and body. */
export const newsOf = async (person, type) =>
  (await person.get('/notifications')).notifications
    .filter((notification) => notification.type === type)
    .map(({ title, body }) => `${title}. ${body}`);

/** A scheduled trip that the operator has given to a driver, who is at `from`. */
export async function assignedTrip(world, { from, ...booking }) {
  const [rider, driver, operator] = [
    await world.rider(),
    await world.driver({ at: from ?? booking.pickup }),
    await world.operator(),
  ];
  const { id } = await world.book(rider, booking);
  const trip = await operator.post(`/trips/${id}/assign`, { driverId: driver.id });
  const tap = (status, more) => driver.post(`/trips/${id}/status`, { status, ...more });
  return { rider, driver, operator, trip, url: `/trips/${id}`, tap };
}

/** Lets time pass with the driver's phone heard every ten minutes, and at the end. */
export async function stayOnlineUntil(world, driver, until) {
  while (world.now() < until) {
    await world.setClock(Math.min(until, world.in(600)));
    await driver.ping();
  }
}

/** Puts the car there at once, as the app does for a car placed by hand. */
export async function placeCar(driver, { lat, lng }) {
  await driver.post('/presence', { online: true, lat, lng, accuracy: 0 });
  await driver.ping({ lat, lng });
}
