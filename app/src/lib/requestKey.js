import { getRandomValues } from 'expo-crypto';

/** An Idempotency-Key. Browsers withhold `randomUUID` from a page served over plain HTTP. */
export const newRequestKey = () => getRandomValues(new Uint32Array(4)).join('-');
