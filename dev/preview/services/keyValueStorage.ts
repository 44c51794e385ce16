import type { KeyValueStorage } from '../../../src/services/storage';
import { KEY_VALUE_PREFIX } from '../storageKeys';

export const browserKeyValueStorage: KeyValueStorage = {
  getItem: async (key) => localStorage.getItem(KEY_VALUE_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(KEY_VALUE_PREFIX + key, value),
  removeItem: async (key) => localStorage.removeItem(KEY_VALUE_PREFIX + key),
};
