import type { Page } from '@playwright/test';
import { goOffline, goOnline } from './support/navigation';
import {
  breakFiling,
  button,
  confirmAndSubmit,
  dropReply,
  expect,
  field,
  fileContract,
  NOTE,
  reportsOf,
  startReport,
  test,
  text,
  trail,
} from './support/reports';

async function cancelSending(page: Page, promise: RegExp) {
  await button(page, 'Cancel sending').click();
  await text(page, promise).waitFor();
  await button(page, 'Cancel sending').click();
}

test('a cancelled report is never sent, and its text goes back to the form', async ({
  phone,
  member,
}) => {
  await goOffline(phone);
  await fileContract(phone);
  await cancelSending(phone, /^Nothing will be sent/);
  await expect(button(phone, /Only on this device/)).toContainText(NOTE);
  await goOnline(phone);
  await expect(text(phone, /Showing saved data/)).toBeHidden();

  await startReport(phone, /New contract/);
  await button(phone, 'Continue').click();
  await expect(field(phone, 'Note')).toHaveValue(NOTE);
  expect(await reportsOf(member)).toEqual([]);
});

/** The signal goes just as the report leaves, and the member then cancels it. */
async function cancelUnconfirmed(page: Page, { arrives }: { arrives: boolean }) {
  const context = page.context();
  await breakFiling(page, async (route) => {
    await context.route('**/api/**', (each) => each.abort());
    await (arrives ? dropReply(route) : route.abort());
  });
  await fileContract(page);
  await text(page, /Last attempt/).waitFor();
  await cancelSending(page, /If it has already arrived/);
  await expect(text(page, /cancelled, but it may have arrived/)).toBeVisible();
}

test('a report that was lost on the way can be cancelled, and is not sent again', async ({
  phone,
  member,
}) => {
  await cancelUnconfirmed(phone, { arrives: false });
  await phone.context().unrouteAll();
  await phone.reload();
  await startReport(phone, /New contract/);
  await button(phone, 'Continue').click();
  await expect(field(phone, 'Note')).toHaveValue(NOTE);
  expect(await reportsOf(member)).toEqual([]);
});

test('a cancelled report that did arrive is not doubled, and gives way to its edit', async ({
  phone,
  member,
}) => {
  await cancelUnconfirmed(phone, { arrives: true });
  await startReport(phone, /New contract/);
  await button(phone, 'Continue').click();
  await field(phone, 'Note').fill('Виправлено');
  await confirmAndSubmit(phone);
  await text(phone, 'Pending sending').waitFor();
  await phone.context().unrouteAll();
  await expect(text(phone, 'This report has already been submitted')).toBeVisible({
    timeout: 90_000,
  });
  expect(await reportsOf(member)).toMatchObject([{ payload: { note: NOTE } }]);

  await button(phone, 'Withdraw').click();
  await phone.getByRole('dialog').getByRole('button', { name: 'Withdraw' }).click();
  await expect(trail(phone)).toContainText('Withdrawn');
  await button(phone, 'Edit and resubmit').click();
  await button(phone, 'Continue').click();
  await phone.getByRole('checkbox').click();
  await confirmAndSubmit(phone);
  await expect
    .poll(() => reportsOf(member))
    .toMatchObject([
      { status: 'submitted', payload: { note: 'Виправлено' } },
      { status: 'withdrawn' },
    ]);
  await expect(text(phone, /Review due/)).toBeVisible();
});
