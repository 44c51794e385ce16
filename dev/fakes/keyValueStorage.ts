import type { KeyValueStorage } from '../../src/services/storage';

export function createFakeKeyValueStorage(): KeyValueStorage {
  const valuesByKey = new Map<string, string>();
  return {
    getItem: async (key) => valuesByKey.get(key) ?? null,
    async setItem(key, value) {
      valuesByKey.set(key, value);
    },
    async removeItem(key) {
      valuesByKey.delete(key);
    },
  };
}
