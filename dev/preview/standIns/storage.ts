import type { Keychain, KeyValueStore } from '@/shared/platform/storage';

export const keyValueStore: KeyValueStore = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};

export const keychain: Keychain = {
  readSecret: () => keyValueStore.getItem('keychain'),
  writeSecret: secret => keyValueStore.setItem('keychain', secret),
  deleteSecret: () => keyValueStore.removeItem('keychain'),
};
