import { bigserial, customType, pgTable, timestamp } from 'drizzle-orm/pg-core';

const bytes = customType({ dataType: () => 'bytea' });

/** Where @socket.io/postgres-adapter passes the events that are too large for NOTIFY. */
export const socketAttachments = pgTable('socket_io_attachments', {
  id: bigserial({ mode: 'number' }).unique(),
  createdAt: timestamp({ withTimezone: true }).defaultNow(),
  payload: bytes(),
});
