import { typedByScanner } from '@companion/core/pass/testing/handScanner';
import { scratchFolder } from '../server/src/imports/testing/files';
import { serverPath } from '../server/src/paths';
import { startMailServer } from '../server/src/platform/testing/mailServer';
import { facesIn, scene } from '../server/src/records/testing/scene';
import { IMPORT_JOURNAL } from '../server/src/roster/testing/journal';
import { createScratchDatabase, hasPostgres } from '../server/src/testing/postgres';
import { runCli, startServerProcess } from '../server/src/testing/processes';
import type { TestServer } from '../server/src/testing/testServer';
import { restartOffline, typeCode } from './support/checkpoint';
import { test as base, expect } from './support/fixtures';
import { openDocument, readScreen } from './support/holder';
import { shown } from './support/navigation';

const DOCTOR = { serviceNumber: '9000000001', email: 'zrazkova@example.org' };
const HER_RANK = 'капітан медичної служби';

/** A letter in Ukrainian travels as base64. */
function codeIn(letter: string) {
  const text = Buffer.from(letter.split('\r\n\r\n')[1], 'base64').toString();
  return /\d{8}/.exec(text)?.[0];
}

// The built `serve` and the operator's own commands, in place of the test server.
const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from it
  server: async ({}, provide) => {
    const [database, mail] = await Promise.all([createScratchDatabase(), startMailServer()]);
    const settings = { DATABASE_URL: database.url, SMTP_URL: mail.url, SECRET_KEY: 'k'.repeat(32) };
    const { url, stop } = await startServerProcess('serve', settings);
    const photos = scratchFolder();
    try {
      photos.write(`${DOCTOR.serviceNumber}.png`, await scene([{ left: 880 }]));
      for (const command of [
        ['import', 'units', serverPath('assets/demo/units.csv')],
        IMPORT_JOURNAL,
        ['import', 'photos', photos.path],
      ]) {
        expect(await runCli(command, settings)).toMatchObject({ code: 0, stderr: '' });
      }
      const lastCode = async (to: string) => codeIn(mail.letters.get(to)!);
      await provide({ url, lastCode, recordOf: async () => DOCTOR } as unknown as TestServer);
    } finally {
      await stop();
      await Promise.all([database.drop(), mail.close()]);
      photos.remove();
    }
  },
});

test.skip(!hasPostgres, '`serve` needs PostgreSQL');

test('a doctor from a unit’s journal passes an offline guard with a hand scanner', async ({
  openPhone,
  signIn,
}) => {
  const guard = await openPhone({ language: 'uk' });
  await guard.goto('/verify');
  await expect(guard.getByTestId('list-age')).toContainText(/оновлено/i);
  await restartOffline(guard);
  await guard.getByTestId('enter-code').click();

  const doctor = await openPhone({ language: 'uk' });
  await signIn(doctor, DOCTOR.email);
  await openDocument(doctor);
  await expect(doctor.getByTestId('document-card')).toContainText(HER_RANK, { ignoreCase: true });

  async function scanHerScreen() {
    const { text } = await readScreen(doctor);
    await typeCode(guard, typedByScanner(text, { layout: 'ukrainian' }));
  }
  await scanHerScreen();
  await expect(shown(guard, 'Зразкова Ірина Павлівна')).toBeVisible();
  await expect(shown(guard, HER_RANK)).toBeVisible();

  await doctor.getByTestId('show-photo-code').click();
  await expect(doctor.getByTestId('photo-code')).toBeVisible();
  await scanHerScreen();
  await expect(guard.getByTestId('verdict').getByRole('heading')).toHaveText('Дійсний');
  const faceShown = async () => facesIn(await guard.getByTestId('holder-photo').screenshot());
  await expect.poll(async () => (await faceShown())[0]?.height ?? 0).toBeGreaterThan(0.45);
});
