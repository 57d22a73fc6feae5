const HOUR = 3600;

/** The model test's actions on shifts and reservations, each with its weight. */
export function planActions({ world, operator, drivers, spots, onTrip }, { pick, chance }) {
  function addShift() {
    const startsIn = pick([-1, 0, 1, 12, 210]) * HOUR;
    const [from, to] = [startsIn, startsIn + pick([3, 13, 13, 14]) * HOUR].map(world.in);
    const driver = pick(drivers);
    const shift = { from, to, base: pick(spots), driverId: driver.id };
    return pick([driver, operator]).post('/shifts', shift);
  }

  async function removeShift() {
    const driver = pick(drivers);
    const shift = pick((await driver.get('/shifts')).shifts);
    if (shift) await driver.delete(`/shifts/${shift.id}`);
  }

  async function answerReservation() {
    const driver = pick(drivers);
    const held = pick((await driver.get('/reservations')).reservations);
    if (held) await driver.post(`/reservations/${held.id}/${chance(0.8) ? 'confirm' : 'decline'}`);
  }

  async function suspendBriefly() {
    const url = `/drivers/${pick(drivers).id}/suspension`;
    for (const suspended of [true, false]) await operator.post(url, { suspended });
  }

  const isAhead = (trip) => trip.scheduledFor && !trip.endedAt;
  const lookAround = (trip, url, rider, driver) =>
    Promise.all([
      operator.get(`${url}/candidates`),
      operator.get('/timeline'),
      driver.get('/me/days'),
    ]);

  return [
    [4, addShift],
    [1, removeShift],
    [6, answerReservation],
    [1, suspendBriefly],
    [1, onTrip(isAhead, (trip, url) => operator.post(`${url}/unassign`))],
    [1, onTrip((trip) => !trip.endedAt, lookAround)],
  ];
}
