import { bigserial, check, index, pgTable, text } from 'drizzle-orm/pg-core';
import { userId } from '../accounts/tables.js';
import { instant, isOneOf, primaryId } from '../db/columns.js';

export const ROAD_STATES = ['closed', 'open'];

/** An operator's word on a stretch for a period. Where two overlap, the later one wins. */
export const roadOrders = pgTable(
  'road_orders',
  {
    id: primaryId(),
    number: bigserial({ mode: 'number' }),
    stretchId: text().notNull(),
    state: text().notNull(),
    from: instant().notNull(),
    until: instant().notNull(),
    reason: text().notNull(),
    operatorId: userId().notNull(),
  },
  (t) => [
    index('road_orders_until').on(t.until),
    check('road_orders_state', isOneOf(t.state, ROAD_STATES)),
  ],
);
