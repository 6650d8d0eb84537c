import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'bundles', include: ['scripts/*.test.ts'] } },
      { extends: true, test: { name: 'source', include: ['{domain,server/src,dev}/**/*.test.ts'] } },
      {
        extends: true,
        test: {
          name: 'whole server',
          include: ['server/tests/**/*.test.ts'],
          globalSetup: 'server/tests/testing/buildServer.ts',
          testTimeout: 120_000,
          expect: { poll: { timeout: 60_000 } },
        },
      },
    ],
    // Each test file runs a server of its own, and a default PostgreSQL takes 100 connections.
    maxWorkers: 3,
    // The server forks its text reader, which inherits this and so runs from source.
    execArgv: ['--import', 'tsx'],
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
});
