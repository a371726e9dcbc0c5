import { accepted, decide, filing, submit } from '../server/src/reports/testing/requests';
import { goOffline, goOnline, openTab } from './support/navigation';
import {
  button,
  confirmAndSubmit,
  expect,
  expectSent,
  field,
  fileContract,
  NOTE,
  readVault,
  reportsOf,
  startReport,
  test,
  text,
  trail,
} from './support/reports';

test('text left in a draft replaces one saved elsewhere only after a warning', async ({
  phone,
  member,
}) => {
  const request = filing('returnAfterLeave', { reason: 'First' }, false);
  await accepted(member.post('/reports', request));
  await phone.goto('/reports/new/returnAfterLeave');
  await expect(field(phone, 'Reason')).toHaveValue('First');
  await field(phone, 'Reason').fill('я'.repeat(2001));
  await button(phone, 'Save as draft').click();
  await expect(text(phone, 'Shorten “Reason” to 2000 characters')).toBeVisible();
  await field(phone, 'Reason').fill('From this phone');
  await phone.getByLabel('Date you left the unit').fill('2025-01-06');
  await expect(text(phone, '6 January 2025')).toBeVisible();
  await expect.poll(() => readVault(phone)).toContain('2025-01-06');
  await accepted(member.post('/reports', { ...request, payload: { reason: 'From another' } }));

  await phone.reload();
  await expect(text(phone, /newer draft. Saving or submitting/)).toBeVisible();
  await button(phone, 'Save as draft').click();
  await expect(text(phone, /newer draft. Save again/)).toBeVisible();
  expect(await reportsOf(member)).toMatchObject([{ payload: { reason: 'From another' } }]);

  await button(phone, 'Save as draft').click();
  await button(phone, 'Continue editing').waitFor();
  expect(await reportsOf(member)).toMatchObject([{ payload: { reason: 'From this phone' } }]);
});

test('a report refused over another device’s draft is marked, and "Edit" sends its own text', async ({
  phone,
  member,
}) => {
  await goOffline(phone);
  await fileContract(phone);
  await accepted(member.post('/reports', filing('contract', { note: 'З іншого телефону' }, false)));
  await openTab(phone, 'Home');
  const tab = phone.getByRole('tab', { name: 'Reports' });
  await expect(button(phone, 'Pending sending: New contract')).toBeVisible();
  await goOnline(phone);
  await button(phone, 'Not sent: New contract').click();
  await expect(tab).toContainText('1');

  await button(phone, 'Edit and resubmit').click();
  await button(phone, 'Continue').click();
  await expect(field(phone, 'Note')).toHaveValue(NOTE);
  await phone.getByRole('checkbox').click();
  await confirmAndSubmit(phone);
  await expectSent(phone);
  await expect(tab).not.toContainText('1');
  expect(await reportsOf(member)).toMatchObject([{ status: 'submitted', payload: { note: NOTE } }]);
});

test('text kept on this phone gives way to another device’s draft only after a question', async ({
  phone,
  member,
}) => {
  await startReport(phone, /Return to service/);
  await field(phone, 'Reason').fill('From this phone');
  await expect.poll(() => readVault(phone)).toContain('From this phone');
  const request = filing('returnAfterLeave', { reason: 'From another' }, false);
  await accepted(member.post('/reports', request));

  await phone.goto(`/reports/${request.id}`);
  await button(phone, 'Continue editing').click();
  await button(phone, 'Discard unsaved text').click();
  await phone.getByRole('dialog').getByRole('button', { name: 'Discard unsaved text' }).click();
  await expect(field(phone, 'Reason')).toHaveValue('From another');

  await button(phone, 'Continue').click();
  await accepted(member.post('/reports', { ...request, payload: { reason: 'Newer still' } }));
  await expect(text(phone, /newer draft. Saving or submitting/)).toBeVisible();
  await expect(button(phone, 'Submit report')).toBeVisible();
});

test('units are stored only once the transfer form was opened, and then help to wish for one', async ({
  phone,
}) => {
  await startReport(phone, /Return to service/);
  await expect(phone.getByRole('radio')).toHaveText([/А0002/, /А0003/]);
  await field(phone, 'Date you left the unit').fill('1926-11-02');
  await field(phone, 'Phone number').fill('0671234567');
  await field(phone, 'Reason').fill('Хворіла мати');
  await expect.poll(() => readVault(phone)).toContain('Хворіла мати');
  expect(await readVault(phone)).not.toContain('А0003');

  await phone.goto('/reports/new/corpsTransfer');
  await expect.poll(() => readVault(phone)).toContain('А0003');
  await goOffline(phone);
  await phone.goto('/reports');
  await button(phone, /Хворіла мати.*Only on this device/).click();
  await button(phone, 'Continue editing').click();
  await field(phone, 'Preferred unit').fill('0002');
  await button(phone, 'Continue').click();
  await expect(text(phone, /You could not have been serving on that date/)).toBeVisible();
  await expect(text(phone, 'Choose a unit')).toBeVisible();
  await phone.getByRole('radio', { name: /А0002/ }).click();
  await expect(field(phone, 'Preferred unit')).toHaveValue('А0002');
});

test('a returned report can be withdrawn, and its times show a zone that is not Kyiv’s', async ({
  openPhone,
  signIn,
  member,
  reviewer,
}) => {
  const { id } = await decide(reviewer, await submit(member), 'returned');
  const abroad = await openPhone({ timezoneId: 'Asia/Kolkata' });
  await signIn(abroad, 'member@example.org');
  await abroad.goto(`/reports/${id}`);
  await button(abroad, 'Withdraw').click();
  await abroad.getByRole('dialog').getByRole('button', { name: 'Withdraw' }).click();
  await expect(trail(abroad)).toContainText(/Withdrawn.*\(UTC\+5:30\)/);
});
