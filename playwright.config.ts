import { defineConfig } from '@playwright/test';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './server/src/testing/globalSetup.ts',
  projects: [
    { name: 'app', testMatch: '*.test.ts', testIgnore: 'package.test.ts' },
    { name: 'package', testMatch: 'package.test.ts', timeout: 1_200_000 },
  ],
  fullyParallel: true,
  forbidOnly: true,
  workers: '100%',
  timeout: 240_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
});
