import { phone, signInAs, startApp, vaultKeys } from './testing/phone';

async function signedInApp() {
  const app = await startApp();
  await signInAs(app, 'anna');
  await app.vault.write('note', { text: 'Ґалаґан' });
  return app;
}

const signedOut = { name: 'SignedOutError' };

test('a sign-in and its entries outlast a restart, and none is readable on the disk', async () => {
  await signedInApp();
  const app = await startApp();
  expect(app.useSession.getState().user?.id).toBe('anna');
  expect(await app.vault.read('note')).toEqual({ text: 'Ґалаґан' });

  const disk = [...phone.disk.values()].map((text) => text + Buffer.from(text, 'base64')).join();
  expect(disk).not.toMatch(/Ґалаґан|Ївга|refresh-anna/);
  expect(disk).not.toContain(phone.keychain.get('vault.key'));
});

test('an entry that was damaged, or moved to another name, reads as absent', async () => {
  const app = await signedInApp();
  phone.disk.set('vault.entry.other', phone.disk.get('vault.entry.note')!);
  phone.disk.set('vault.entry.note', 'not base64');
  expect(await app.vault.read('other')).toBeNull();
  expect(await app.vault.read('note')).toBeNull();
});

test.each([
  ['is gone', () => phone.keychain.clear()],
  ['is another', () => phone.keychain.set('vault.key', '00'.repeat(32))],
])('a restored backup whose key %s gives a clean sign-in', async (_, loseKey) => {
  await (await signedInApp()).vault.write('outbox:anna', ['report']);
  loseKey();
  const app = await startApp();
  expect(app.useSession.getState()).toMatchObject({ user: null, storage: 'open' });

  await signInAs(app, 'anna');
  expect(await app.vault.read('note')).toBeNull();
  expect(await app.vault.read('outbox:anna')).toBeNull();
  expect((await startApp()).useSession.getState().user?.id).toBe('anna');
});

test('a key that outlived an uninstall is wiped', async () => {
  await signedInApp();
  phone.disk.clear();
  expect((await startApp()).useSession.getState()).toMatchObject({ user: null, storage: 'open' });
  expect(phone.keychain.size).toBe(0);
});

test('a keychain that cannot be read while locked neither signs out nor wipes', async () => {
  await signedInApp();
  const before = new Map(phone.disk);
  phone.locked = true;
  const app = await startApp();
  expect(app.useSession.getState().storage).toBe('unreadable');
  expect(phone.disk).toEqual(before);

  phone.locked = false;
  await app.restoreSession();
  expect(app.useSession.getState()).toMatchObject({ user: { id: 'anna' }, storage: 'open' });
});

test('what a newer version stored is left alone', async () => {
  await signedInApp();
  phone.disk.set('vault.format', '2');
  const before = new Map(phone.disk);
  expect((await startApp()).useSession.getState().storage).toBe('tooNew');
  expect(phone.disk).toEqual(before);
});

test('a full storage refuses a write, keeps the old value and signs nobody out', async () => {
  const app = await signedInApp();
  phone.full = true;
  await expect(app.vault.write('note', 'new')).rejects.toMatchObject({ name: 'StorageError' });
  expect(await (await startApp()).vault.read('note')).toEqual({ text: 'Ґалаґан' });
});

test('changes made at once are all kept', async () => {
  const app = await signedInApp();
  const add = () => app.vault.update<number>('count', (count) => (count ?? 0) + 1);
  await Promise.all(Array.from({ length: 20 }, add));
  expect(await app.vault.read('count')).toBe(20);
});

test('a chosen sign-out wipes entries, queue and key with no network, but not the device’s own data', async () => {
  const app = await signedInApp();
  await app.vault.write('outbox:anna', ['report']);
  phone.disk.set('device.trust', 'list');
  await app.signOut();
  expect(vaultKeys()).toEqual([]);
  expect(phone.keychain.size).toBe(0);
  expect(phone.disk.get('device.trust')).toBe('list');
});

test('a forced sign-out keeps only the queue, for the same member', async () => {
  const app = await signedInApp();
  await app.vault.write('outbox:anna', ['report']);
  await app.endRefusedSession(app.requireSession());
  expect(vaultKeys().sort()).toEqual(['vault.entry.outbox:anna', 'vault.format']);

  const restarted = await startApp();
  await signInAs(restarted, 'anna');
  expect(await restarted.vault.read('outbox:anna')).toEqual(['report']);
});

test('late work writes neither after its sign-out nor into the next member’s storage', async () => {
  const app = await signedInApp();
  const { vault: annas } = app.requireSession();
  await app.signOut();
  await expect(annas.write('note', 'late')).rejects.toMatchObject(signedOut);
  expect(vaultKeys()).toEqual([]);

  await signInAs(app, 'bohdan');
  await app.vault.write('note', 'his');
  await expect(annas.write('note', 'late')).rejects.toMatchObject(signedOut);
  await expect(annas.read('note')).rejects.toMatchObject(signedOut);
  expect(await app.vault.read('note')).toBe('his');
});
