import { z } from 'zod';
import { alertClosing } from '#rules/schemas/desk.js';
import { byId, cursor } from '#rules/schemas/fields.js';
import { closeAlert } from '../alerts/alerts.js';
import { listOf, pageOf, route } from '../http/route.js';
import { listClosedAlerts, listOpenAlerts } from '../operator/alertList.js';
import { alertCountsReply, alertReply } from '../operator/replies.js';

export default async function alertRoutes(app, { service }) {
  const access = ['operator'];

  app.get(
    '/alerts',
    route({
      access,
      summary: 'What needs a person, most urgent first',
      reply: listOf('alerts', alertReply).extend({ counts: alertCountsReply }),
    }),
    () => listOpenAlerts(service),
  );

  app.get(
    '/alerts/closed',
    route({
      access,
      summary: 'Closed alerts, latest first',
      query: z.object({ cursor }),
      reply: pageOf('alerts', alertReply),
    }),
    ({ query }) => listClosedAlerts(service, query),
  );

  app.post(
    '/alerts/:id/close',
    route({ access, summary: 'Close an alert with a note', params: byId, body: alertClosing }),
    ({ user, params, body }) => closeAlert(service, user, params.id, body.note),
  );
}
