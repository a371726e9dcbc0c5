// What a released version left on a phone. Every later version must open it: add a file for each
// new format, and never regenerate an old one. The member and the keys are a test server's.
import { phone, startApp } from './testing/phone';
import { judgeCode } from '@companion/core/pass/judge';
import { nobleSigner, nobleVerify } from '@companion/core/pass/nobleSignatures';
import { presentCode } from '@companion/core/pass/present';
import release010 from './testing/storage-0.1.0.json';
import release020 from './testing/storage-0.2.0.json';

test.each([
  ['0.1.0', { ...release010, files: {} }, null],
  ['0.2.0', release020, '402817'],
])('storage from %s opens with no network', async (_, saved, pin) => {
  Object.entries(saved.keychain).forEach((entry) => phone.keychain.set(...entry));
  Object.entries(saved.disk).forEach((entry) => phone.disk.set(...entry));
  for (const [path, bytes] of Object.entries<string>(saved.files)) {
    phone.files.set(path, new Uint8Array(Buffer.from(bytes, 'base64')));
  }
  jest.setSystemTime(Date.parse(saved.savedAt) + 3600_000);
  const app = await startApp();
  await jest.advanceTimersByTimeAsync(0);

  expect(jest.requireActual('@/lib/stores/lock').useLock.getState().locked).toBe(pin !== null);
  if (pin) expect(await jest.requireActual('./lock/pin').tryPin(pin)).toBe(true);
  expect(app.useSession.getState().user?.fullName).toBe('Коваленко Олександр Миколайович');
  expect(app.requireSession().tokens.refreshToken).toBeTruthy();
  expect(app.queryClient.getQueryData(['fixture'])).toBe('Збережено');
  expect(await jest.requireActual('./outbox').countUnsent()).toBe(1);
  const { usePreferences } = jest.requireActual('@/lib/stores/preferences');
  expect(usePreferences.getState()).toMatchObject({ language: 'uk', nightBrightness: true });

  const trust = await jest.requireActual('./trust').loadTrust();
  const now = jest.requireActual('./clock').now();
  const sign = nobleSigner(app.requireSession().deviceSeed);
  for (const [kind, { held }] of Object.entries(app.useDocumentSlots.getState())) {
    expect(held?.photo).toMatch(/^data:image\/webp;base64,./);
    const credential = new Uint8Array(Buffer.from(held!.pass!.credential, 'base64url'));
    const code = await presentCode(credential, now, sign);
    const judgement = await judgeCode(code, trust, now, nobleVerify);
    expect(judgement).toMatchObject({ verdict: 'valid', claims: { kind } });
  }
});
