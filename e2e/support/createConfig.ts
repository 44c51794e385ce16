import type { PlaywrightTestConfig } from '@playwright/test';
import which from 'which';

import {
  API_PORT,
  API_URL,
  getTestDatabaseUrl,
  IS_USING_DEV_SERVERS,
  PREVIEW_PORT,
  PREVIEW_URL,
  ROOT_DIRECTORY,
} from './environment';

export const LARGE_PHONE = { width: 390, height: 844 };
export const SMALL_PHONE = { width: 320, height: 568 };

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];
const SERVER_START_TIMEOUT_MS = 300_000;

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  }
  return executablePath;
}

function defineWebServers(isSeeded: boolean): PlaywrightTestConfig['webServer'] {
  const common = {
    cwd: ROOT_DIRECTORY,
    env: { API_PORT, PREVIEW_PORT, DATABASE_URL: getTestDatabaseUrl() },
    timeout: SERVER_START_TIMEOUT_MS,
  };
  const seedOption = isSeeded ? '' : '--no-seed';
  return [
    {
      ...common,
      name: 'api',
      command: `poetry -C server run python -m dev --port ${API_PORT} --reset ${seedOption}`,
      url: `${API_URL}/health`,
    },
    {
      ...common,
      name: 'preview',
      command: 'npx vite build dev/preview --logLevel error && npx vite preview dev/preview',
      url: PREVIEW_URL,
    },
  ];
}

/** Runs the built preview against the real server, on a database that each run recreates. */
export function createConfig({ isSeeded }: { isSeeded: boolean }): PlaywrightTestConfig {
  return {
    forbidOnly: Boolean(process.env.CI),
    fullyParallel: true,
    retries: process.env.CI ? 1 : 0,
    // The map renders in software, so one browser keeps about two cores busy.
    workers: '50%',
    reporter: 'list',
    timeout: 120_000,
    expect: { timeout: 20_000 },
    outputDir: `${ROOT_DIRECTORY}/test-results`,
    use: {
      baseURL: PREVIEW_URL,
      viewport: LARGE_PHONE,
      locale: 'en-GB',
      timezoneId: 'Europe/Monaco',
      actionTimeout: 20_000,
      contextOptions: { reducedMotion: 'reduce' },
      screenshot: 'only-on-failure',
      launchOptions: { executablePath: findChromium(), args: ['--enable-unsafe-swiftshader'] },
    },
    webServer: IS_USING_DEV_SERVERS ? undefined : defineWebServers(isSeeded),
  };
}
