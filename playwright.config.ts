import { defineConfig } from '@playwright/test';

import { createConfig } from './e2e/support/createConfig';

export default defineConfig(createConfig({ isSeeded: false }), {
  testDir: 'e2e',
  testIgnore: '**/e2e/screenshots/**',
});
