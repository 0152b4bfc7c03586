// Drives the web build in dist/, as a British phone unless a test says otherwise.
const { availableParallelism } = require('node:os');
const { defineConfig } = require('@playwright/test');
const { launchOptions } = require('./scripts/chromium');

const PORT = process.env.E2E_PORT ?? 8417;

module.exports = defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.js',
  fullyParallel: true,
  workers: availableParallelism(),
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  webServer: { command: `node scripts/serve.js dist ${PORT}`, url: `http://127.0.0.1:${PORT}` },
  use: {
    launchOptions,
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 15_000,
  },
});
