import { defineConfig } from '@playwright/test';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.test.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: '50%',
  timeout: 240_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
});
