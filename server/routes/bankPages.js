import { APP_RETURN_URL } from '#rules/payments.js';
import { cardExpired, newCard } from '#rules/schemas/card.js';
import { byId } from '#rules/schemas/fields.js';
import { found } from '../base/refusal.js';
import { route } from '../http/route.js';
import { RETURN_PATH } from '../payments/gateway.js';
import { LOCAL_PAGES } from '../payments/local/gateway.js';
import { localPage } from '../payments/local/pages.js';
import { RETURN_SCRIPT, returnPage } from '../payments/page.js';

const SCRIPT_PATH = `${RETURN_PATH}.js`;

const page = (inputs) => route({ access: 'public', raw: true, hide: true, ...inputs });

const show = (reply, html) =>
  reply.type('text/html; charset=utf-8').header('cache-control', 'no-store').send(html);

const goBack = (reply) => reply.redirect(RETURN_PATH, 303);

function addLocalPages(app, { gateway, clock }) {
  const withOpenCall = (handle) => async (request, reply) => {
    const call = found([await gateway.readCall(request.params.id)]);
    return call.answer.actionUrl ? handle(call, request, reply) : goBack(reply);
  };

  async function submit(call, { body, language }, reply) {
    if (call.operation === 'openCardPage') {
      const card = newCard.safeParse(body).data;
      if (!card || cardExpired(card, clock.now()))
        return show(reply.code(422), localPage(call, language, { isInvalid: true }));
      await gateway.fillCardPage(call.key, card);
    } else {
      await gateway.approvePage(call.key);
    }
    return goBack(reply);
  }

  app.get(
    `${LOCAL_PAGES}/:id`,
    page({ params: byId }),
    withOpenCall((call, { language }, reply) => show(reply, localPage(call, language))),
  );
  app.post(`${LOCAL_PAGES}/:id`, page({ params: byId }), withOpenCall(submit));
  app.post(`${LOCAL_PAGES}/:id/refusal`, page({ params: byId }), async ({ params }, reply) => {
    await gateway.refusePage(params.id);
    return goBack(reply);
  });
}

/** Pages for a browser: the way back from any bank, and the local gateway's own. */
export default async function bankPageRoutes(app, { service }) {
  app.addContentTypeParser('*', { parseAs: 'string' }, async (request, body) =>
    Object.fromEntries(new URLSearchParams(body)),
  );

  app.get(RETURN_PATH, page(), ({ language }, reply) =>
    show(reply, returnPage(language, { appUrl: APP_RETURN_URL, scriptUrl: SCRIPT_PATH })),
  );
  // Some banks come back with a form.
  app.post(RETURN_PATH, page(), (request, reply) => goBack(reply));
  app.get(SCRIPT_PATH, page(), (request, reply) =>
    reply.type('text/javascript').send(RETURN_SCRIPT),
  );

  if (service.gateway.readCall) addLocalPages(app, service);
}
