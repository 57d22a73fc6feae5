import { Piscina } from 'piscina';
import { MINUTE } from '#rules/time.js';
import { pageOf } from './page.js';

// Shaping text and cutting fonts down would hold up every other call, so a thread does it.
const pool = new Piscina({
  filename: new URL('./render.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: MINUTE,
});

/** The PDF of a row of `invoices`. The same row always gives the same bytes. */
export const printInvoice = async (invoice) => Buffer.from(await pool.run(pageOf(invoice)));
