import { defineConfig } from '@playwright/test'
import { LAUNCH, PHONE } from './e2e/support/phone'

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    ...PHONE,
    launchOptions: LAUNCH,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
})
