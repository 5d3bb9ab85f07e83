import { defineConfig } from '@playwright/test';

import testConfig from '../../playwright.config.mjs';

export default defineConfig({
  ...testConfig,
  testDir: '.',
  projects: [{ name: 'screenshots' }],
});
