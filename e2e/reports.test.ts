import { readFile } from 'node:fs/promises';
import { accepted, filing, move } from '../server/src/reports/testing/requests';
import { FIXED_MORNING } from '../server/src/testing/testClock';
import {
  button,
  changeTerm,
  confirmAndSubmit,
  expect,
  field,
  fileContract,
  fillContract,
  NOTE,
  PUSH,
  readVault,
  reportsOf,
  startReport,
  test,
  text,
  trail,
} from './support/reports';

test('check 5: a contract report is approved, and the member sees it with a push', async ({
  phone,
  desk,
  member,
}) => {
  await phone.getByRole('tab', { name: 'Reports' }).click();
  await expect(text(phone, 'No reports yet')).toBeVisible();
  await fillContract(phone);
  await button(phone, 'Continue').click();
  for (const sent of ['Коваленко Олександр Миколайович', '24 months', '+380 67 123 45 67', NOTE]) {
    await expect(text(phone, sent)).toBeVisible();
  }
  await button(phone, 'Submit report').click();
  await expect(trail(phone)).toContainText('Submitted');

  await desk.goto('/queue');
  await expect(desk.getByRole('radio', { name: 'Waiting · 1' })).toBeVisible();
  expect(await reportsOf(member)).toMatchObject([{ status: 'submitted' }]);
  await button(desk, /Коваленко/).click();
  await expect(text(desk, 'The contract is open to this rank')).toBeVisible();
  await expect(trail(phone)).toContainText('In review');
  await expect(button(phone, 'Withdraw')).toBeHidden();
  await expect(text(phone, PUSH)).toBeHidden();

  await button(desk, 'Approve').click();
  await text(desk, 'Approve this report?').waitFor();
  await button(desk, 'Approve').click();
  await expect(text(phone, PUSH)).toBeVisible();
  await expect(trail(phone)).toContainText('Approved');
  await button(desk, 'Back to the queue').click();
  await expect(text(desk, 'No reports are waiting')).toBeVisible();
});

test('check 6: a second return-to-service report is blocked', async ({ phone, member }) => {
  await startReport(phone, /Return to service/);
  await field(phone, 'Date you left the unit').fill('2025-11-02');
  await field(phone, 'Reason').fill('Хворіла мати');
  await field(phone, 'Phone number').fill('0671234567');
  await confirmAndSubmit(phone);
  await expect(trail(phone)).toContainText('Submitted');

  await button(phone, 'Back').click();
  await startReport(phone, /Return to service/);
  await expect(text(phone, 'You already have an open report of this type')).toBeVisible();
  await button(phone, 'Show that report').click();
  await expect(text(phone, 'Хворіла мати')).toBeVisible();
  expect(await reportsOf(member)).toHaveLength(1);
});

test('check 7: a return needs a comment, and the member can resubmit', async ({
  phone,
  desk,
  member,
}) => {
  await fileContract(phone);
  await desk.goto('/queue');
  await button(desk, /Коваленко/).click();
  await button(desk, 'Return').click();
  await field(desk, 'Comment').fill('   ');
  await button(desk, 'Return').click();
  await expect(text(desk, 'Add a comment to reject or return a report')).toBeVisible();
  expect(await reportsOf(member)).toMatchObject([{ status: 'inReview' }]);

  await button(desk, /Give a phone number/).click();
  await field(desk, 'Comment').press('End');
  await field(desk, 'Comment').pressSequentially(' By Friday.');
  await button(desk, 'Return').click();
  await expect(trail(phone)).toContainText('Returned');
  await expect(
    text(phone, 'Вкажіть номер, за яким із вами можна зв’язатися. By Friday.'),
  ).toBeVisible();

  await button(phone, 'Edit and resubmit').click();
  await button(phone, 'Continue').click();
  await expect(field(phone, 'Note')).toHaveValue(NOTE);
  await field(phone, 'Phone number').fill('050 765 43 21');
  await phone.getByRole('checkbox').click();
  await confirmAndSubmit(phone);
  await expect(trail(phone)).toContainText('Resubmitted');

  // A screen that was left open shows the new revision, and does not take it into review.
  await expect(text(desk, 'Was: +380 67 123 45 67')).toBeVisible();
  await expect(text(desk, 'Now: +380 50 765 43 21')).toBeVisible();
  await expect(button(desk, 'Start the review')).toBeVisible();
  expect(await reportsOf(member)).toMatchObject([{ status: 'submitted' }]);
  await button(desk, 'Start the review').click();
  await expect(button(desk, 'Approve')).toBeEnabled();
});

test('a closed term says why, and an overlap only warns', async ({ server, openPhone, signIn }) => {
  // The sample contract must still be running.
  server.clock.set(FIXED_MORNING);
  const page = await openPhone();
  await signIn(page, 'reviewer@example.org');
  await startReport(page, /New contract/);
  const closed = page.getByRole('radio', { name: /Three years/ });
  await expect(closed).toBeDisabled();
  await expect(closed).toContainText('This contract is not open to your rank');
  await expect(text(page, /current contract runs until 30\.06\.2029/)).toBeVisible();

  await button(page, 'Continue').click();
  await expect(text(page, 'Choose a contract')).toBeVisible();
  await page.getByRole('radio', { name: /Five years/ }).click();
  await button(page, 'Continue').click();
  await field(page, 'Phone number').waitFor();
  expect(await text(page, 'Choose a contract').count()).toBe(0);
  await button(page, 'Continue').click();
  const phoneError = page.getByText('Enter a phone number, such as');
  await expect(phoneError.first()).toBeVisible();
  await field(page, 'Phone number').fill('+38 067 123 45 67');
  await expect(field(page, 'Phone number')).toHaveAttribute('aria-invalid', 'false');
  await expect(text(page, /Confirm that you agree/)).toBeVisible();
});

test('typing survives a reload, and changed conditions need consent again', async ({
  phone,
  server,
}) => {
  await fillContract(phone);
  await expect.poll(() => readVault(phone)).toContain('"consent":true');
  await changeTerm(server, 'combat-24', { months: 25 });
  await phone.reload();

  await expect(text(phone, /The conditions of this contract have changed/)).toBeVisible();
  await phone.getByRole('radio', { name: /25 months/, checked: false }).click();
  await button(phone, 'Continue').click();
  await expect(field(phone, 'Note')).toHaveValue(NOTE);
  await expect(field(phone, 'Phone number')).toHaveValue('(067) 123-45-67');
  await expect(phone.getByRole('checkbox')).not.toBeChecked();
});

test('a draft is kept on the server, reopened, submitted and withdrawn', async ({
  phone,
  member,
}) => {
  await startReport(phone, /Corps transfer/);
  await expect(phone.getByRole('radio')).toHaveText([/А0002/, /А0003/]);
  await field(phone, 'Phone number').fill('067 12');
  await button(phone, 'Save as draft').click();
  await button(phone, 'Continue editing').waitFor();
  const [draft] = await reportsOf(member);
  expect(draft).toMatchObject({ status: 'draft', payload: { phone: '067 12' } });

  await button(phone, 'Back').click();
  await startReport(phone, /Corps transfer/);
  await expect(field(phone, 'Phone number')).toHaveValue('067 12');
  await field(phone, 'Phone number').fill('067 123 45 67');
  await phone.getByRole('radio', { name: /А0003/ }).click();
  await confirmAndSubmit(phone);
  await button(phone, 'Withdraw').click();
  await text(phone, 'Withdraw this report?').waitFor();
  await button(phone, 'Withdraw').click();
  await expect(trail(phone)).toContainText('Withdrawn');
  expect(await reportsOf(member)).toMatchObject([{ id: draft.id, status: 'withdrawn' }]);
});

test('a draft shows its term, and can be deleted', async ({ phone, member }) => {
  const draft = await accepted(member.post('/reports', filing('contract', {}, false)));
  await phone.goto(`/reports/${draft.id}`);
  await expect(text(phone, 'Combat')).toBeVisible();
  await button(phone, 'Delete draft').click();
  await text(phone, 'Delete this draft?').waitFor();
  await button(phone, 'Delete draft').click();
  await expect(text(phone, 'No reports yet')).toBeVisible();
  expect(await reportsOf(member)).toEqual([]);
});

test('markup stays text on both screens, and the PDF downloads', async ({
  phone,
  desk,
  member,
  reviewer,
}) => {
  const note = '<img src=x onerror="throw 1"> **bold** {{date}} $t(title)';
  const comment = '<script>throw 2</script> [link](https://example.org) &amp;';
  let report = await accepted(member.post('/reports', filing()));
  report = await accepted(move(reviewer, report, 'inReview'));
  report = await accepted(move(reviewer, report, 'returned', { comment }));
  await accepted(move(member, report, 'submitted', { payload: { ...report.payload, note } }));

  await desk.goto(`/queue/${report.id}`);
  await expect(text(desk, `Now: ${note}`)).toBeVisible();
  await phone.goto(`/reports/${report.id}`);
  for (const page of [phone, desk]) {
    await expect(text(page, note)).toBeVisible();
    await expect(text(page, comment)).toBeVisible();
    const download = page.waitForEvent('download');
    await button(page, 'Download PDF').click();
    expect(await readFile(await (await download).path(), 'latin1')).toMatch(/^%PDF-/);
  }
});

test('a tap on the push opens the report', async ({ phone, member, reviewer }) => {
  const report = await accepted(member.post('/reports', filing()));
  await accepted(move(reviewer, report, 'inReview'));
  await text(phone, PUSH).click();
  await expect(phone).toHaveURL(new RegExp(`/reports/${report.id}`));
  await expect(trail(phone)).toContainText('In review');
  await button(phone, 'Back').click();
  await expect(button(phone, 'New report')).toBeVisible();
});

test('with notifications off the screen still updates, silently', async ({
  phone,
  member,
  reviewer,
}) => {
  await phone.goto('/settings');
  await phone.getByRole('switch', { name: /Notifications/, checked: true }).click();
  await phone.getByRole('switch', { name: /Notifications/, checked: false }).waitFor();
  const report = await accepted(member.post('/reports', filing()));
  await phone.goto(`/reports/${report.id}`);
  await accepted(move(reviewer, report, 'inReview'));
  await expect(trail(phone)).toContainText('In review');
  await expect.poll(() => readVault(phone)).toContain(`"${report.id}":2`);
  expect(await phone.getByText(PUSH).count()).toBe(0);
});

test('an open report stays current while the stream is down', async ({
  phone,
  member,
  reviewer,
}) => {
  const report = await accepted(member.post('/reports', filing()));
  await phone.context().route('**/api/events', (route) => route.abort());
  await phone.goto(`/reports/${report.id}`);
  await expect(trail(phone)).toContainText('Submitted');
  await accepted(move(reviewer, report, 'inReview'));
  await expect(text(phone, PUSH)).toBeVisible();
  await expect(trail(phone)).toContainText('In review');
});

test('a change missed while the stream was down is announced when it is back', async ({
  phone,
  member,
  reviewer,
}) => {
  const report = await accepted(member.post('/reports', filing()));
  await phone.context().route('**/api/events', (route) => route.abort());
  await phone.reload();
  await expect.poll(() => readVault(phone)).toContain(`"${report.id}":1`);
  await accepted(move(reviewer, report, 'inReview'));
  await phone.context().unroute('**/api/events');
  await expect(text(phone, PUSH)).toBeVisible({ timeout: 60_000 });
});
