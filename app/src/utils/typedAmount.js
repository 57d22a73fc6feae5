const EUROS_AND_CENTS = /^(\d+)(?:[.,](\d{1,2}))?$/;

/** Cents from a sum as it is typed ("12,5", "€ 12.50"), or null where it could be read two ways. */
export function parseAmount(typed) {
  const [, euros, cents = ''] = EUROS_AND_CENTS.exec(typed.replace(/[\s€]/g, '')) ?? [];
  return euros === undefined ? null : Number(euros) * 100 + Number(cents.padEnd(2, '0'));
}
