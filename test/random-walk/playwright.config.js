const { defineConfig } = require('@playwright/test');

const baseConfig = require('../../playwright.config');

module.exports = defineConfig(baseConfig, {
  testDir: '.',
  outputDir: '../../dist/walk-results',
  // APP_URL names a running `npm run dev`, whose build reports warnings that the preview omits.
  globalSetup: process.env.APP_URL ? [] : '../browser/global-setup.ts',
  timeout: 0,
  reporter: 'list',
  use: { baseURL: process.env.APP_URL ?? process.env.PREVIEW_URL },
});
