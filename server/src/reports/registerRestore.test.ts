import { afterAll, expect, onTestFinished, test } from 'vitest';
import { scratchFolder } from '../imports/testing/files';
import { hasPostgres, saveDump } from '../testing/postgres';
import { openOffice } from './testing/office';
import { submit } from './testing/requests';

const folder = scratchFolder();
afterAll(() => folder.remove());

test.runIf(hasPostgres)('a restore gives no number of the saved log again', async () => {
  const lost = await openOffice();
  onTestFinished(() => lost.close());
  await submit(lost.member);
  const dump = folder.write('companion.dump', '');
  await saveDump(dump, lost.databaseUrl!);
  await submit(lost.member, 'corpsTransfer');
  await submit(lost.member, 'returnAfterLeave');
  await submit(lost.outsideReviewer);
  const log = folder.write('audit.jsonl', (await lost.run('audit')).stdout);

  const restored = await openOffice({ seed: 'none', dump });
  onTestFinished(() => restored.close());
  // The operator started the server too soon.
  await submit(restored.reviewer);
  const { stdout } = await restored.run('after-restore', '--audit', log);
  expect(stdout).toContain('Reapplied: 2 register number.\nNot reapplied: 1.');
  expect(stdout).toMatch(/another report has been given this number.*А0001-2027-2/);

  const next = async (email: string) => (await submit(await restored.signIn(email))).registerNumber;
  expect(await next('reviewer2@example.org')).toBe('А0001-2027-4');
  expect(await next('reviewer3@example.org')).toBe('А0003-2027-2');
  await restored.run('after-restore', '--audit', log);
  expect((await submit(await restored.enlist())).registerNumber).toBe('А0001-2027-5');
});
