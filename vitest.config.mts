import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{domain,server,dev}/**/*.test.ts'],
    // Each test file runs a server of its own, and a default PostgreSQL takes 100 connections.
    maxWorkers: 3,
    // The server forks its text reader, which inherits this and so runs from source.
    execArgv: ['--import', 'tsx'],
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
});
