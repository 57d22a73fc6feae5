import { z } from 'zod';
import { requiredText, squeezed } from './fields.js';

/** A form leaves an optional field empty. */
const optionalCode = (pattern, problem) =>
  squeezed()
    .toUpperCase()
    .refine((value) => value === '' || pattern.test(value), problem)
    .nullish()
    .transform((value) => value || null);

/** The company that a rider's invoices are made out to. A SIRET starts with its company's SIREN. */
export const billingDetails = z.object({
  company: requiredText(120),
  address: requiredText(250),
  vatNumber: optionalCode(/^[A-Z]{2}[A-Z0-9]{2,14}$/, 'invalid_vat_number'),
  siren: optionalCode(/^\d{9}(\d{5})?$/, 'invalid_siren').transform(
    (digits) => digits?.slice(0, 9) ?? null,
  ),
});
