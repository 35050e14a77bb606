import { existsSync } from 'node:fs';
import path from 'node:path';
import { defineConfig } from '@playwright/test';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser'];

// The last `--disable-features` switch replaces Playwright's own.
const DISABLED_FEATURES = [
  // Each starts a renderer that no test uses, for every browser context.
  'SpareRendererForSitePerProcess',
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // Each contacts Google when the browser starts.
  'AimEnabled',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
  // Searches the local network for displays.
  'MediaRouter',
  // Discards input until a new page has painted.
  'PaintHolding',
];

function findChromium() {
  const chromiumPath = process.env.PATH.split(path.delimiter)
    .flatMap(directory =>
      CHROMIUM_COMMANDS.map(name => path.join(directory, name))
    )
    .find(existsSync);
  if (!chromiumPath) {
    throw new Error(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH.'
    );
  }
  return chromiumPath;
}

export default defineConfig({
  globalSetup: './support/buildPreview.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Prague',
    actionTimeout: 20_000,
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH || findChromium(),
      args: [
        '--disable-gpu',
        `--disable-features=${DISABLED_FEATURES.join(',')}`,
      ],
    },
  },
  projects: [
    { name: 'benchmarks', testMatch: '*.bench.ts', timeout: 300_000 },
    { name: 'acceptance', testDir: 'acceptance' },
    { name: 'screenshots', testDir: 'screens', use: { deviceScaleFactor: 2 } },
  ],
});
