import * as SecureStore from 'expo-secure-store';

// A driver's position is posted from a locked iPhone, which must still be able to read the token.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export const keychain = {
  // It throws when Android has lost its key, or an iPhone has not been unlocked since it started.
  get: (key) => SecureStore.getItemAsync(key, OPTIONS).catch(() => null),
  set: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  remove: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
