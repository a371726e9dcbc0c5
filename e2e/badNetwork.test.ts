import type { Route } from '@playwright/test';
import { HOUR } from '../server/src/testing/testClock';
import { expect, test } from './support/fixtures';
import { openDocument, passCodeOn, refresh, shiftClock, verdictOn } from './support/holder';
import { readVault } from './support/reports';

const MEMBER = 'member@example.org';
const UNREACHABLE = 'The server cannot be reached';

const foreignPage = (status: number) => (route: Route) =>
  route.fulfill({ status, contentType: 'text/html', body: '<h1>Pay for Wi-Fi</h1>' });

async function dropReply(route: Route) {
  // The stream never ends, so there is no reply to wait for.
  if (!route.request().url().endsWith('/events')) await Promise.allSettled([route.fetch()]);
  await route.abort();
}

const FAULTS: Record<string, [(route: Route) => Promise<void>, string]> = {
  'dropped replies': [dropReply, UNREACHABLE],
  'a captive portal': [foreignPage(200), UNREACHABLE],
  'a portal that answers 401': [foreignPage(401), UNREACHABLE],
  'a proxy’s 502': [foreignPage(502), UNREACHABLE],
  'the server’s own 500': [
    (route) =>
      route.fulfill({
        status: 500,
        headers: { 'server-time': String(Date.now()) },
        json: { code: 'internal', message: 'The service has failed' },
      }),
    'The service has failed',
  ],
};

for (const [name, [fault, message]] of Object.entries(FAULTS)) {
  test(`through ${name} the code stays, the member is told, and the app recovers`, async ({
    server,
    openPhone,
    signIn,
  }) => {
    const page = await openPhone({ serviceWorkers: 'block' });
    await signIn(page, MEMBER);
    await openDocument(page);

    await page.route('/api/**', fault);
    await page.reload();
    await expect.poll(() => verdictOn(page, server)).toBe('valid');
    await refresh(page);
    await expect(page.getByText(message)).toBeVisible();
    await expect(passCodeOn(page)).toBeVisible();

    await server.run('status', '00100001', '--document', 'suspended', '--reason', 'Inquiry');
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    await expect(page.getByText('Document suspended')).toBeVisible({ timeout: 90_000 });
  });
}

test('a network that hangs does not hold up the code', async ({ server, openPhone, signIn }) => {
  const page = await openPhone({ serviceWorkers: 'block' });
  await signIn(page, MEMBER);
  await openDocument(page);
  // With its timeouts off, a request that the screen waited for would never end.
  await page.addInitScript(() =>
    Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { set() {} }),
  );
  await page.route('/api/**', () => undefined);
  await page.reload();
  await expect.poll(() => verdictOn(page, server)).toBe('valid');
});

test('a refresh whose reply was lost signs nobody out', async ({ server, openPhone, signIn }) => {
  const page = await openPhone({ serviceWorkers: 'block' });
  await signIn(page, MEMBER);
  await openDocument(page);
  await page.route('/api/sync', dropReply);
  const dropped = page.waitForEvent('requestfailed', (request) => request.url().endsWith('/sync'));
  server.clock.advance(73 * HOUR);
  await shiftClock(page, 73 * HOUR);
  await page.reload();
  await expect(page.getByText('Reconnect to refresh')).toBeVisible();
  await dropped;
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await expect.poll(() => verdictOn(page, server), { timeout: 90_000 }).toBe('valid');
});

test('a sync with nothing new is under 10 KB, headers included', async ({ openPhone, signIn }) => {
  const page = await openPhone({ serviceWorkers: 'block' });
  await signIn(page, MEMBER);
  await openDocument(page);
  await page.goto('/defender-id');
  await expect(passCodeOn(page)).toBeVisible();

  const sizes = new Map<string, number>();
  page.on('requestfinished', async (request) => {
    const { pathname } = new URL(request.url());
    if (!pathname.startsWith('/api/')) return;
    const parts = await request.sizes().catch(() => null);
    if (parts) sizes.set(pathname, parts.responseHeadersSize + parts.responseBodySize);
  });
  await page.reload();
  const expected = ['sync', 'trust/pages'];
  await expect
    .poll(() => [...sizes.keys()])
    .toEqual(expect.arrayContaining(expected.map((path) => `/api/${path}`)));
  expect([...sizes.values()].reduce((sum, size) => sum + size)).toBeLessThan(10_000);
});

test('at a start on Home, nothing is asked until the renewal is answered', async ({
  openPhone,
  signIn,
}) => {
  const page = await openPhone({ serviceWorkers: 'block' });
  await signIn(page, MEMBER);
  await expect.poll(() => readVault(page)).toContain('["health"]');
  await page.goto('about:blank');

  const asked: string[] = [];
  await page.route('/api/**', (route) => void asked.push(new URL(route.request().url()).pathname));
  await page.goto('/');
  await expect(page.getByTestId('pin')).toBeVisible();
  await expect.poll(() => asked).toContain('/api/sync');
  expect(asked).toEqual(['/api/sync']);
});
