import { sql } from 'drizzle-orm';
import { timestamp, uuid } from 'drizzle-orm/pg-core';

export const primaryId = () => uuid().primaryKey().defaultRandom();

/** Milliseconds, like a Date, so that a value read back compares equal in a page's cursor. */
export const instant = () => timestamp({ withTimezone: true, precision: 3 });

/**
 * For constraints and partial indexes, which take no parameters. The values are our own.
 * A closed list is text with such a check: an enum's new value cannot be used in the transaction
 * that adds it, and all pending migrations share one.
 */
export const isOneOf = (column, values) =>
  sql`${column} in (${sql.raw(values.map((value) => `'${value}'`).join(', '))})`;
