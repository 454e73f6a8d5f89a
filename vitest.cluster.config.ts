import { defineConfig } from 'vitest/config'

export default defineConfig({
  test: {
    include: ['server/test/cluster/*.test.ts'],
    globalSetup: ['scripts/build-server.mjs', 'scripts/cluster-programs.mjs'],
    testTimeout: 400_000,
    hookTimeout: 120_000,
  },
})
