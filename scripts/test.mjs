import { findBrowser } from './browser.mjs';
import { buildServer, buildWebApp } from './builds.mjs';
import { postgresProgram, startCluster } from './postgres.mjs';
import { announce, installPackages, run } from './steps.mjs';

async function step(title, command, env) {
  announce(title);
  await run(command, env);
}

/** Waits for all, so that a failure leaves nothing running. */
async function together(...works) {
  const outcomes = await Promise.allSettled(works);
  const failure = outcomes.find(({ status }) => status === 'rejected');
  if (failure) throw failure.reason;
}

function startPostgres() {
  if (postgresProgram('initdb')) return startCluster({ fsync: 'off', max_connections: 400 });
  if (process.env.CI) throw new Error('CI must install PostgreSQL');
  announce('PostgreSQL is not installed, so the tests that need it do not run');
}

async function runTests() {
  const cluster = await startPostgres();
  const database = { TEST_DATABASE_URL: cluster?.url ?? '' };
  try {
    await step('Unit and API tests on the embedded database', 'vitest run', {
      TEST_DATABASE_URL: '',
    });
    if (cluster) await step('API tests on PostgreSQL', 'vitest run server', database);
    await step('App tests', 'npm test --silent -w mobile', database);
    await step('Browser tests', 'playwright test --project app', database);
  } finally {
    await cluster?.stop();
  }
}

await installPackages();
await buildServer();
await run('npm run --silent routes -w mobile');
// Lint and types take one core each.
await together(
  step('Lint and formatting', 'npm run --silent lint'),
  step('Types', 'npm run --silent types'),
  buildWebApp(),
);
if (!findBrowser()) await step('Installing a browser', 'playwright install chromium');

await together(
  runTests(),
  // One thread takes the least processor time in all, and fills the gaps that the tests leave.
  step('Android and iOS bundles', 'npm run --silent build:native -w mobile -- --max-workers 1'),
);
announce('All checks passed');
