import { existsSync } from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

const envFilePath = path.join(ROOT_DIRECTORY, '.env');
if (existsSync(envFilePath)) {
  process.loadEnvFile(envFilePath);
}

const { env } = process;

/** True when the tests use the servers of a running `npm run dev` instead of their own. */
export const IS_USING_DEV_SERVERS = Boolean(env.E2E_USE_DEV_SERVERS);

export const API_PORT = IS_USING_DEV_SERVERS ? env.API_PORT || '8000' : env.E2E_API_PORT || '8001';
export const PREVIEW_PORT = IS_USING_DEV_SERVERS
  ? env.PREVIEW_PORT || '5173'
  : env.E2E_PREVIEW_PORT || '5174';

export const API_URL = `http://localhost:${API_PORT}`;
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

/** By default, a database of its own on the server that DATABASE_URL names. */
export function getTestDatabaseUrl(): string {
  if (env.E2E_DATABASE_URL) {
    return env.E2E_DATABASE_URL;
  }
  const url = new URL(env.DATABASE_URL || 'postgresql://localhost');
  url.pathname = '/framewalk_e2e';
  return url.href;
}
