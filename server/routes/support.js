import { z } from 'zod';
import { byId, cursor } from '#rules/schemas/fields.js';
import { chatMessage, message, newThread } from '#rules/schemas/messages.js';
import { ROLES } from '../accounts/tables.js';
import { MESSAGE_LIMIT } from '../http/rateLimits.js';
import { ANYONE, listOf, pageOf, route } from '../http/route.js';
import { markChatRead, readChat, sendChat } from '../support/chat.js';
import { THREAD_STATUSES } from '../support/tables.js';
import { ANSWERED, listThreads, readThread } from '../support/inbox.js';
import { closeThread, openThread, writeInThread } from '../support/threads.js';

const status = z.enum(THREAD_STATUSES);
const messageReply = z.object({
  id: z.string(),
  senderId: z.string(),
  body: z.string(),
  fromSupport: z.boolean(),
  sentAt: z.date(),
});
const chatReply = messageReply.extend({
  quickReply: z.string().nullable(),
  senderName: z.string(),
  senderRole: z.enum(ROLES),
});

const threadReply = z.object({
  id: z.string(),
  subject: z.string(),
  tripId: z.string().nullable(),
  status,
  createdAt: z.date(),
  updatedAt: z.date(),
  riderId: z.string(),
  riderName: z.string(),
  riderEmail: z.string().nullable(),
  riderPhone: z.string(),
  riderRole: z.enum(ROLES),
  accountDeleted: z.boolean(),
  lastMessage: z.string(),
  awaitingReply: z.boolean(),
  waitingSince: z.date().nullable(),
});

const wholeThread = threadReply.extend({ messages: z.array(messageReply) });

const threadCursor = z
  .string()
  .refine((text) => cursor.safeParse(text.replace(new RegExp(`^${ANSWERED}`), '')).success)
  .optional();

export default async function supportRoutes(app, { service }) {
  const chat = { access: ANYONE, params: byId };
  const thread = { access: ANYONE, params: byId, reply: wholeThread };
  const rateLimit = MESSAGE_LIMIT;

  app.get(
    '/trips/:id/messages',
    route({
      ...chat,
      summary: 'The trip’s chat',
      reply: listOf('messages', chatReply),
    }),
    async ({ user, params }) => ({ messages: await readChat(service, user, params.id) }),
  );

  app.post(
    '/trips/:id/messages',
    route({
      ...chat,
      summary: 'Write in the chat',
      body: chatMessage,
      reply: chatReply,
      rateLimit,
    }),
    ({ user, params, body, recordId }) =>
      sendChat(service, user, params.id, { id: recordId, ...body }),
  );

  app.post(
    '/trips/:id/messages/read',
    route({ ...chat, summary: 'Mark the chat as read' }),
    ({ user, params }) => markChatRead(service, user, params.id),
  );

  app.get(
    '/threads',
    route({
      access: ANYONE,
      summary: 'Support threads',
      query: z.object({ status: status.optional(), cursor: threadCursor }),
      reply: pageOf('threads', threadReply).extend({ waiting: z.number() }),
    }),
    ({ user, query }) => listThreads(service, user, query),
  );

  app.post(
    '/threads',
    route({
      access: ANYONE,
      summary: 'Write to support, or as an operator to a rider or a driver',
      body: newThread,
      reply: wholeThread,
      rateLimit,
    }),
    ({ user, body, recordId }) => openThread(service, user, { id: recordId, ...body }),
  );

  app.get(
    '/threads/:id',
    route({ ...thread, summary: 'A thread with its messages' }),
    ({ user, params }) => readThread(service, user, params.id),
  );

  app.post(
    '/threads/:id/messages',
    route({ ...thread, summary: 'Write in a thread', body: message, rateLimit }),
    ({ user, params, body, recordId }) =>
      writeInThread(service, user, params.id, { id: recordId, ...body }),
  );

  app.post(
    '/threads/:id/close',
    route({ ...thread, access: ['operator'], summary: 'Close a thread' }),
    ({ user, params }) => closeThread(service, user, params.id),
  );
}
