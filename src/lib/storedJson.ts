import type { z } from 'zod';

import type { KeyValueStorage } from '../services/storage';

/** Resolves with null when `key` is missing or its value does not match `schema`. */
export async function readStoredJson<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  const json = await storage.getItem(key);
  if (json === null) {
    return null;
  }
  try {
    return schema.parse(JSON.parse(json));
  } catch (error) {
    console.warn(`Ignoring the invalid stored value of key=${key}`, error);
    return null;
  }
}
