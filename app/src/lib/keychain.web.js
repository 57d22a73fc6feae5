/** Browsers have no keychain, so the origin's own storage stands in for it. */
export const keychain = {
  get: async (key) => localStorage.getItem(key),
  set: async (key, value) => localStorage.setItem(key, value),
  remove: async (key) => localStorage.removeItem(key),
};
