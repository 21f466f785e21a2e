import { defineConfig } from '@playwright/test';
import { TEST_LAUNCH_OPTIONS } from './test/support/chromium';

// Offset from the app's port, so that tests can run beside `npm run dev`.
const TEST_PORT = Number(process.env.PORT || 8081) + 10;
const appUrl = process.env.APP_URL ?? `http://localhost:${TEST_PORT}`;

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: appUrl,
    locale: 'en-GB',
    permissions: ['microphone', 'screen-wake-lock'],
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: TEST_LAUNCH_OPTIONS,
  },
  webServer: process.env.APP_URL
    ? undefined
    : {
        command: 'npm run preview',
        url: appUrl,
        env: { PORT: String(TEST_PORT) },
        timeout: 600_000,
      },
});
