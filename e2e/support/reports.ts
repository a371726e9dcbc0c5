import { mkdir, writeFile } from 'node:fs/promises';
import type { Report } from '@companion/core/api/reports';
import { STATUS_CHANGED } from '@companion/core/reports/notices';
import type { Page, Route } from '@playwright/test';
import { sampleTerms } from '../../server/src/reports/testing/office';
import type { Member } from '../../server/src/testing/client';
import type { TestServer } from '../../server/src/testing/testServer';
import { test as base, expect } from './fixtures';

export { expect };

export const MEMBER = 'member@example.org';
const REVIEWER = 'reviewer@example.org';
export const NOTE = 'Прошу врахувати досвід оператора БпЛА';
export const PUSH = STATUS_CHANGED.en;

interface Fixtures {
  /** A browser in which the member has signed in and synced, on Home. */
  phone: Page;
  /** A second browser, in which the unit's reviewer has. */
  desk: Page;
  /** The same two people, calling the API. */
  member: Member;
  reviewer: Member;
}

export const test = base.extend<Fixtures>({
  phone: async ({ openPhone, signIn }, provide) => {
    const page = await openPhone();
    await signIn(page, MEMBER);
    for (const query of ['own', 'terms']) {
      await expect.poll(() => readVault(page)).toContain(`["reports","${query}"]`);
    }
    await provide(page);
  },
  desk: async ({ openPhone, signIn }, provide) => {
    const page = await openPhone();
    await signIn(page, REVIEWER);
    await provide(page);
  },
  member: async ({ server }, provide) => provide(await server.signIn(MEMBER)),
  reviewer: async ({ server }, provide) => provide(await server.signIn(REVIEWER)),
});

// The screens beneath the open one stay in the page, hidden.
export const text = (page: Page, words: string | RegExp) =>
  page.getByText(words, { exact: true }).filter({ visible: true }).first();
export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).filter({ visible: true }).last();
export const field = (page: Page, name: string) =>
  page.getByLabel(name, { exact: true }).filter({ visible: true });
export const trail = (page: Page) => page.getByRole('list', { name: 'History' });

export const reportsOf = async (member: Member): Promise<Report[]> =>
  (await member.get('/reports')).body.items;

export async function startReport(page: Page, type: RegExp) {
  await page.getByRole('tab', { name: 'Reports' }).click();
  await button(page, 'New report').click();
  await text(page, 'What do you want to ask for?').waitFor();
  // A toast about an earlier report names its type too, but not first.
  await button(page, new RegExp(`^${type.source}`)).click();
}

export async function fillContract(page: Page) {
  await startReport(page, /New contract/);
  await page.getByRole('radio', { name: /Combat/ }).click();
  await button(page, 'Continue').click();
  await field(page, 'Phone number').fill('(067) 123-45-67');
  await field(page, 'Note').fill(NOTE);
  await page.getByRole('checkbox').click();
}

export async function confirmAndSubmit(page: Page) {
  await button(page, 'Continue').click();
  await button(page, 'Submit report').click();
}

export async function fileContract(page: Page) {
  await fillContract(page);
  await confirmAndSubmit(page);
  await page.waitForURL(/\/reports\/[\da-f-]{36}$/);
}

export async function expectSent(page: Page) {
  await expect(trail(page)).toContainText('Submitted', { timeout: 90_000 });
  await expect(text(page, NOTE)).toBeVisible();
  await expect(text(page, /Pending sending|Not sent/)).toBeHidden();
}

/** Hands each `POST /reports` to `fault`, until the function that it returns is called. */
export async function breakFiling(page: Page, fault: (route: Route) => Promise<void>) {
  const context = page.context();
  await context.route('**/api/reports', (route) =>
    route.request().method() === 'POST' ? fault(route) : route.fallback(),
  );
  return () => context.unroute('**/api/reports');
}

/** The server takes the request, and its reply never comes. */
export async function dropReply(route: Route) {
  await route.fetch();
  await route.abort('connectionreset');
}

export async function changeTerm(server: TestServer, id: string, change: object) {
  const term = (await sampleTerms()).find((sample) => sample.id === id);
  await mkdir(test.info().outputDir, { recursive: true });
  const file = test.info().outputPath('terms.json');
  await writeFile(file, JSON.stringify([{ ...term, ...change }]));
  expect(await server.run('import', 'terms', file)).toMatchObject({ code: 0 });
}

/** Every entry of the vault, opened with its key as the app would. */
export function readVault(page: Page) {
  return page.evaluate(async () => {
    const result = <Value>(request: IDBRequest<Value>) =>
      new Promise<Value>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await result(indexedDB.open('vault'));
    const store = database.transaction('entries').objectStore('entries');
    const [names, entries] = await Promise.all([
      result(store.getAllKeys()),
      result(store.getAll()),
    ]);
    database.close();
    const { key } = entries.find((entry) => entry.key);
    const texts = entries.map(async ({ iv, data }, index) => {
      if (!data) return '';
      const additionalData = new TextEncoder().encode(String(names[index]));
      const bytes = await crypto.subtle.decrypt({ name: 'AES-GCM', iv, additionalData }, key, data);
      return new TextDecoder().decode(bytes);
    });
    return (await Promise.all(texts)).join('\n');
  });
}
