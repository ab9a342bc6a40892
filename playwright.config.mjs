import { defineConfig } from '@playwright/test';
import { launchOptions } from './e2e/support/chromium.mjs';
import { BUILDS } from './e2e/support/builds.mjs';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.mjs',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions,
    baseURL: BUILDS.test.url,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 15_000,
  },
  webServer: Object.values(BUILDS).map(({ folder, url }) => ({
    command: `serve --single --no-request-logging --no-clipboard --listen ${url.replace('http', 'tcp')} ${folder}`,
    env: { NO_UPDATE_CHECK: '1' },
    url,
  })),
});
