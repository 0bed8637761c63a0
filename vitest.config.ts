import { defineConfig } from 'vitest/config'

export default defineConfig({
  test: {
    include: ['{apps,packages,dev}/*/test/**/*.test.ts', 'test/**/*.test.ts'],
    globalSetup: 'apps/backend/test/support/template-database.ts',
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 15_000 }, requireAssertions: true },
  },
})
