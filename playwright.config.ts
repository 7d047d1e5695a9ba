import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { findChromium } from './test/browser/findChromium';

export default defineConfig({
  globalSetup: './test/browser/exportWebApp.ts',
  outputDir: 'test-results/playwright',
  reporter: 'list',
  forbidOnly: true,
  // A worker runs up to two servers, and PostgreSQL allows 100 connections by default.
  workers: Math.min(3, availableParallelism()),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 20_000,
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'acceptance', testDir: 'test/acceptance' },
    {
      name: 'screenshots',
      testDir: 'test/screenshots',
      timeout: 600_000,
      fullyParallel: true,
      use: { contextOptions: { reducedMotion: 'reduce' } },
    },
  ],
});
