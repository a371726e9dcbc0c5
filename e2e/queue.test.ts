import { readFile } from 'node:fs/promises';
import type { Locator, Page } from '@playwright/test';
import { accepted, decide, filing, move } from '../server/src/reports/testing/requests';
import { readStorage } from './support/holder';
import { fillQueue, surnameAt } from './support/longQueue';
import {
  button,
  dropReply,
  expect,
  field,
  NOTE,
  readVault,
  reportsOf,
  test,
  text,
  trail,
} from './support/reports';

const row = (page: Page, place: number) => button(page, new RegExp(surnameAt(place)));
const chip = (page: Page, name: string | RegExp) => page.getByRole('radio', { name });

async function approve(page: Page) {
  await button(page, 'Approve').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Approve' }).click();
}

/** Goes to the end of each page of 30, which must stay in view while the next page is drawn. */
async function loadDownTo(page: Page, place: number): Promise<void> {
  const name = (at: number): Locator => page.getByText(surnameAt(at));
  for (let pageEnd = 29; pageEnd < place; pageEnd += 30) {
    await name(pageEnd).evaluate((element) => element.scrollIntoView());
    await expect(name(pageEnd + 30)).toBeAttached();
    await expect(name(pageEnd)).toBeInViewport();
  }
}

function pressWhileScrolling(card: HTMLElement): void {
  addEventListener('scroll', () => card.click(), { capture: true, once: true });
  card.scrollIntoView({ block: 'center' });
}

test('a reviewer works deep in a queue of 300 and keeps their place', async ({ desk, server }) => {
  await fillQueue(server, 299);
  await desk.goto('/queue');
  await expect(chip(desk, 'Waiting · 300')).toBeVisible();
  await loadDownTo(desk, 238);
  await row(desk, 238).evaluate(pressWhileScrolling);

  const firstPageRequests: string[] = [];
  desk.on('request', (request) => {
    if (/scope=unit/.test(request.url()) && !/cursor/.test(request.url())) {
      firstPageRequests.push(request.url());
    }
  });
  // Row 239 ends the eighth page.
  await approve(desk);
  await button(desk, 'Next report').click();
  await expect(text(desk, `${surnameAt(239)} Іван`)).toBeVisible();
  await button(desk, 'Skip to the next report').click();
  await expect(text(desk, `${surnameAt(240)} Іван`)).toBeVisible();
  await approve(desk);
  await button(desk, 'Next report').waitFor();
  await button(desk, 'Back').click();

  await expect(row(desk, 239)).toBeInViewport();
  await expect(row(desk, 239)).toContainText('Submitted');
  await expect(row(desk, 238)).toBeHidden();
  await expect(row(desk, 240)).toBeHidden();
  await expect(chip(desk, 'Waiting · 298')).toBeAttached();
  expect(firstPageRequests).toEqual([]);
});

test('filters and search narrow the queue, with counts, and new reports arrive live', async ({
  desk,
  server,
  member,
}) => {
  await fillQueue(server, 40);
  await desk.goto('/queue');
  await expect(chip(desk, 'Contracts · 41')).toBeVisible();
  await accepted(member.post('/reports', filing('returnAfterLeave')));
  await expect(desk.getByRole('button', { name: /Review due/ }).first()).toContainText(
    'Return to service',
  );
  await chip(desk, 'Returns · 1').click();
  await expect(desk.getByRole('button', { name: /Review due/ })).toHaveCount(1);
  await chip(desk, 'All types').click();

  for (const search of [surnameAt(37).toLowerCase(), '70000037']) {
    await field(desk, 'Name or service number').fill('Нікого');
    await expect(text(desk, 'No reports found')).toBeVisible();
    await field(desk, 'Name or service number').fill(search);
    await expect(desk.getByRole('button', { name: /Review due/ })).toHaveText([/Заявник0037/]);
  }
  await expect(chip(desk, 'Waiting · 1')).toBeVisible();
});

test('at a desk the queue stands beside the open report, is searched whole and is exported', async ({
  desk,
  server,
  member,
  reviewer,
}) => {
  await fillQueue(server, 40);
  await decide(reviewer, (await reportsOf(member))[0], 'approved');
  await desk.setViewportSize({ width: 1366, height: 768 });
  await desk.goto('/queue');
  await row(desk, 1).click();
  await expect(trail(desk)).toContainText('In review');
  await expect(row(desk, 10)).toBeInViewport({ ratio: 1 });

  await approve(desk);
  const toast = await desk
    .getByRole('alert')
    .filter({ hasText: `Report approved: ${surnameAt(1)}` })
    .boundingBox();
  const status = await text(desk, 'Awaiting order').boundingBox();
  expect(toast!.y + toast!.height).toBeLessThan(status!.y);
  await button(desk, 'Next report').click();
  for (const place of [2, 3, 4]) {
    await expect(row(desk, place)).toHaveAttribute('aria-current', 'true');
    await button(desk, 'Skip to the next report').click();
  }
  await expect(chip(desk, 'Awaiting order · 2')).toBeVisible();
  expect((await reviewer.get('/reports/counts')).body.byStatus).toMatchObject({ inReview: 0 });

  await field(desk, 'Name or service number').fill('Коваленко');
  await expect(chip(desk, /^All$/)).toBeChecked();
  await expect(button(desk, /Коваленко/)).toContainText('Approved');
  const download = desk.waitForEvent('download');
  await button(desk, 'Export this list as CSV').click();
  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv).toMatch(/^\uFEFFRegister number.*\r\n.*Коваленко.*\r\n$/);
});

test('nothing of another member’s report is stored on the reviewer’s phone', async ({
  desk,
  member,
  reviewer,
}) => {
  const report = await accepted(member.post('/reports', filing('contract', { note: NOTE })));
  await desk.goto('/queue');
  await button(desk, /Коваленко/).click();
  await expect(trail(desk)).toContainText('In review');

  // Queries are stored in order, so once this later report is stored, the other has had its chance.
  await accepted(reviewer.post('/reports', filing('returnAfterLeave', { reason: 'Власний' })));
  await expect.poll(() => readVault(desk)).toContain('Власний');
  const stored = (await readVault(desk)) + JSON.stringify(await readStorage(desk));
  expect(stored).not.toMatch(new RegExp(`Коваленко|БпЛА|${report.id}`));
});

test('a decision that fails keeps its comment, and a lost reply decides once', async ({
  desk,
  member,
}) => {
  const report = await accepted(member.post('/reports', filing()));
  await desk.goto(`/queue/${report.id}`);
  await button(desk, 'Reject').click();
  await field(desk, 'Comment').fill('Немає посади');
  await desk.context().route('**/transition', dropReply, { times: 1 });
  await button(desk, 'Reject').click();
  await expect(text(desk, /The server cannot be reached/)).toBeVisible();
  await expect(field(desk, 'Comment')).toHaveValue('Немає посади');

  await button(desk, 'Reject').click();
  await expect(text(desk, `Report rejected: Коваленко, ${report.registerNumber}`)).toBeVisible();
  expect(await reportsOf(member)).toMatchObject([{ status: 'rejected', version: 3 }]);
});

test('a colleague’s earlier decision stands', async ({ desk, member, server }) => {
  const { id } = await accepted(member.post('/reports', filing()));
  await desk.goto(`/queue/${id}`);
  await button(desk, 'Approve').click();
  const colleague = await server.signIn('reviewer2@example.org');
  const [opened] = await reportsOf(member);
  await accepted(move(colleague, opened, 'rejected', { comment: 'Немає посади' }));

  await desk.getByRole('dialog').getByRole('button', { name: 'Approve' }).click();
  await expect(text(desk, /The report has changed meanwhile/)).toBeVisible();
  await button(desk, 'Cancel').click();
  await expect(trail(desk)).toContainText('Rejected');
  expect(await reportsOf(member)).toMatchObject([{ status: 'rejected' }]);
});

test('the queue is closed to a member, and a report to another unit’s reviewer', async ({
  phone,
  member,
  openPhone,
  signIn,
}) => {
  await phone.goto('/queue');
  await phone.waitForURL('/');

  const report = await accepted(member.post('/reports', filing()));
  const outsider = await openPhone();
  await signIn(outsider, 'reviewer3@example.org');
  await outsider.goto(`/queue/${report.id}`);
  await expect(text(outsider, 'Report not found')).toBeVisible();
  expect(await reportsOf(member)).toMatchObject([{ status: 'submitted' }]);
});
