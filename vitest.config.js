import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: [
      'packages/{shared,server,portal}/**/__tests__/**/*.test.ts',
      'packages/mobile/scripts/**/__tests__/**/*.test.ts',
      'dev/**/__tests__/**/*.test.ts',
    ],
    globalSetup:
      'packages/server/src/__tests__/support/createWorkerDatabases.ts',
    // Each worker holds a connection pool, and PostgreSQL allows 100
    // connections by default.
    maxWorkers: 3,
    // No test mocks a module, so each worker loads the server's code only once.
    isolate: false,
    testTimeout: 30_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 15_000, interval: 20 } },
  },
});
