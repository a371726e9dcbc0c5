import { findBrowser } from './browser.mjs';
import { buildServer, buildWebApp } from './builds.mjs';
import { postgresProgram, startCluster } from './postgres.mjs';
import { announce, installPackages, run } from './steps.mjs';

async function step(title, command, env) {
  announce(title);
  await run(command, env);
}

async function testOnPostgres() {
  if (!postgresProgram('initdb')) {
    if (process.env.CI) throw new Error('CI must install PostgreSQL');
    return announce('PostgreSQL is not installed, so the tests that need it do not run');
  }
  const cluster = await startCluster({ fsync: 'off', max_connections: 300 });
  try {
    await step('API tests on PostgreSQL', 'vitest run server', { TEST_DATABASE_URL: cluster.url });
  } finally {
    await cluster.stop();
  }
}

const embedded = { TEST_DATABASE_URL: '' };

await installPackages();
await step('Lint and formatting', 'npm run --silent lint');
await step('Types', 'npm run --silent routes -w mobile && npm run --silent types');
await buildServer();
await buildWebApp();
await step('Unit and API tests on the embedded database', 'vitest run', embedded);
await testOnPostgres();
await step('App unit tests', 'npm test --silent -w mobile');
if (!findBrowser()) await step('Installing a browser', 'playwright install chromium');
await step('Browser tests', 'playwright test --project app', embedded);
await step('Android and iOS bundles', 'npm run --silent build:native -w mobile');
announce('All checks passed');
