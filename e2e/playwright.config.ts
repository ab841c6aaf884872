import { defineConfig } from '@playwright/test';
import which from 'which';

import { APP_URL, BASE_PORT } from './support/addresses';

export default defineConfig({
  outputDir: '../test-results',
  // Feature flags are global to the server, so tests cannot overlap.
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  forbidOnly: true,
  reporter: 'list',
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots/*.capture.ts', timeout: 600_000 },
  ],
  use: {
    baseURL: APP_URL,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    timezoneId: 'America/Los_Angeles',
    locale: 'en-US',
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  webServer: {
    command: `tsx ../scripts/servePreview.ts ${BASE_PORT}`,
    url: APP_URL,
    timeout: 600_000,
    // With MILEWARD_BASE_PORT=8080, the tests use a running `npm run dev`.
    reuseExistingServer: !process.env.CI,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 5000 },
  },
});
