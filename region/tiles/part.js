export const FORMAT = 0;
export const TABLES = [];
export const build = async () => ({});
export const load = () => ({
  get: () => null,
  style: () => ({ version: 8, sources: {}, layers: [] }),
});
