import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './test/support/chromium.mjs';

export default defineConfig({
  testDir: 'test/e2e',
  // Node loads .mjs files itself; Playwright would compile them to CommonJS for a .js importer.
  build: { external: ['**/{dev,scripts,support}/**/*.mjs'] },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 20_000 },
  use: { launchOptions: getLaunchOptions(), screenshot: 'only-on-failure' },
  projects: [
    { name: 'page', testMatch: 'page/**/*.spec.js' },
    { name: 'app', testMatch: '*.spec.js', testIgnore: 'page/**' },
  ],
});
