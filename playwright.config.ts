import { availableParallelism } from 'node:os'
import { defineConfig } from '@playwright/test'
import { LAUNCH, PHONE } from './e2e/support/phone'

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  // Holds and playback run in real time, so they need a machine that is not swamped.
  workers: availableParallelism() >= 4 ? 2 : 1,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    ...PHONE,
    serviceWorkers: 'block',
    launchOptions: LAUNCH,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
})
