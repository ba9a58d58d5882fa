import { defineConfig } from '@playwright/test';
import { buildLaunchOptions, PHONE_CONTEXT_OPTIONS } from './test/support/browser/chromium.js';

export default defineConfig({
  testDir: 'test/acceptance',
  globalSetup: './test/support/browser/globalSetup.js',
  fullyParallel: true,
  // Each worker runs a server, and PostgreSQL allows 100 connections by default.
  workers: 2,
  forbidOnly: true,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    actionTimeout: 20_000,
    launchOptions: buildLaunchOptions(),
    screenshot: 'only-on-failure',
  },
});
