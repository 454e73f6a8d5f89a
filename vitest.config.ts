import { defineConfig } from 'vitest/config'

export default defineConfig({
  test: {
    include: ['{core,server,scripts}/**/*.test.ts'],
    exclude: ['**/node_modules', 'server/test/cluster'],
    globalSetup: 'scripts/build-server.mjs',
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
})
