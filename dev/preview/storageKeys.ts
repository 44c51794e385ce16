import { SESSION_STORAGE_KEY } from '../../src/session/storageKey';

/** The preview's keys in localStorage. The panel and Playwright write them to prepare a device. */
export const DEVICE_SETTINGS_KEY = 'device-settings';
export const DATABASE_KEY = 'database';
export const KEY_VALUE_PREFIX = 'key-value:';
export const SESSION_KEY = KEY_VALUE_PREFIX + SESSION_STORAGE_KEY;
