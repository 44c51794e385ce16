import { defineConfig } from '@playwright/test';

import { createConfig } from '../support/createConfig';

export default defineConfig(createConfig({ isSeeded: true }), {
  timeout: 300_000,
  use: { deviceScaleFactor: 2 },
});
