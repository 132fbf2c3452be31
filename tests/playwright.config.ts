import { defineConfig } from '@playwright/test';
import { getEnvironment } from '../dev/servers/environment';
import { getChromiumOptions } from '../dev/servers/prerequisites';

export default defineConfig({
  testDir: 'journeys',
  outputDir: '../test-results',
  globalSetup: './support/browser-setup.ts',
  reporter: 'list',
  workers: 1,
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: getEnvironment('test').urls.app,
    launchOptions: getChromiumOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
