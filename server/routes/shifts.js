import { byId } from '#rules/schemas/fields.js';
import { dayChange, ofDriver, shiftRequest, usualWeek } from '#rules/schemas/shift.js';
import { route } from '../http/route.js';
import { rotaReply, shiftReply } from '../plan/replies.js';
import { addShift, changeDays, listShifts, removeShift, setUsualWeek } from '../plan/shifts.js';

export default async function shiftRoutes(app, { service }) {
  const access = ['driver', 'operator'];
  const rota = { access, reply: rotaReply };

  app.get(
    '/shifts',
    route({ ...rota, summary: 'Coming shifts, the usual week and days off', query: ofDriver }),
    ({ user, query }) => listShifts(service, user, query),
  );

  app.post(
    '/shifts',
    route({ access, summary: 'Add a shift', body: shiftRequest, reply: shiftReply }),
    ({ user, body, recordId }) => addShift(service, user, { ...body, id: recordId }),
  );

  app.delete(
    '/shifts/:id',
    route({ access, summary: 'Remove a shift', params: byId }),
    ({ user, params }) => removeShift(service, user, params.id),
  );

  app.put(
    '/shifts/week',
    route({ ...rota, summary: 'Set the usual week and its base', body: usualWeek }),
    ({ user, body }) => setUsualWeek(service, user, body),
  );

  app.put(
    '/shifts/day',
    route({ ...rota, summary: 'Make exceptions to the usual week', body: dayChange }),
    ({ user, body }) => changeDays(service, user, body),
  );
}
