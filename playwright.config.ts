import {availableParallelism} from 'node:os';
import {defineConfig} from '@playwright/test';
import clamp from 'lodash/clamp';

export default defineConfig({
  testDir: 'test',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // Three keep two cores busy, and five stay within PostgreSQL's 100 connections.
  workers: clamp(availableParallelism(), 3, 5),
  timeout: 90_000,
  expect: {timeout: 15_000},
  reporter: 'list',
  use: {actionTimeout: 20_000},
  projects: [
    // First, so that it compiles while the other workers test the server.
    {name: 'preview', testMatch: 'harness/preview.setup.ts', timeout: 600_000},
    {
      name: 'production',
      testMatch: 'production/*.spec.ts',
      timeout: 180_000,
      // The built server opens more connections.
      workers: 1,
    },
    {name: 'server', testMatch: 'server/**/*.spec.ts'},
    {
      name: 'browser',
      testMatch: 'browser/**/*.spec.ts',
      dependencies: ['preview'],
    },
  ],
});
