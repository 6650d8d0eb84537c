import { defaultExclude, defineConfig } from 'vitest/config';

/** Files share their worker's modules. One that mocks a module or the clock for all its tests belongs here instead. */
const WITH_MOCKS = ['server/src/features/imports/{cases,people}.test.ts', 'dev/contract/stalls.test.ts'];

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'bundles', include: ['scripts/*.test.ts'] } },
      {
        extends: true,
        test: {
          name: 'source',
          include: ['{domain,server/src,dev}/**/*.test.ts'],
          exclude: [...defaultExclude, ...WITH_MOCKS],
        },
      },
      { extends: true, test: { name: 'source with mocks', include: WITH_MOCKS, isolate: true } },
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
    // Loading the server takes longer than most test files do.
    isolate: false,
    // The server forks its text reader, which inherits this and so runs from source.
    execArgv: ['--import', 'tsx'],
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
});
