import { defineConfig } from '@playwright/test';
import { systemChromium } from './scripts/system-chromium';

export default defineConfig({
  testDir: 'tests/browser',
  globalSetup: './tests/browser/support/global-setup.ts',
  workers: 2,
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: systemChromium(
      '--use-fake-device-for-media-stream',
      '--autoplay-policy=no-user-gesture-required',
      // No page lives long enough to repay the optimising compilers' work.
      '--js-flags=--no-opt --no-maglev',
    ),
  },
});
