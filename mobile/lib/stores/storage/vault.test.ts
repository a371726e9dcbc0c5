import { phone, signInAs, startApp, vaultKeys, type App } from '@/lib/services/testing/phone';
import { z } from 'zod';
import { declareStored, keyed } from './declare';

const text = { schema: z.string(), version: 1 };
const note = declareStored({ ...text, name: 'note', owner: 'signIn' });
const answers = declareStored({ ...text, name: 'answers', owner: 'member' });
const count = { name: 'count', owner: 'signIn', schema: z.int(), version: 1 } as const;
const tries = declareStored({ ...count, name: 'tries', secure: true });

const vault = (app: App) => app.requireSession().vault;
const forceOut = (app: App) => app.endRefusedSession(app.requireSession());

async function signedInApp() {
  const app = await startApp();
  await signInAs(app, 'anna');
  await vault(app).write(note, 'Ґалаґан');
  return app;
}

const signedOut = { name: 'SignedOutError' };

test('a sign-in and its entries outlast a restart, and none is readable on the disk', async () => {
  await signedInApp();
  const app = await startApp();
  expect(app.useSession.getState().user?.id).toBe('anna');
  expect(await vault(app).read(note)).toBe('Ґалаґан');

  const disk = [...phone.disk.values()].map((it) => it + Buffer.from(it, 'base64')).join();
  expect(disk).not.toMatch(/Ґалаґан|Ївга|refresh-anna/);
  expect(disk).not.toContain(phone.keychain.get('vault.key'));
});

test('an entry that was damaged, or moved to another name, reads as absent', async () => {
  const app = await signedInApp();
  phone.disk.set('vault.entry.note:other', phone.disk.get('vault.entry.note')!);
  phone.disk.set('vault.entry.note', 'not base64');
  expect(await vault(app).read(keyed(note, 'other'))).toBeNull();
  expect(await vault(app).read(note)).toBeNull();
});

test.each([
  ['is gone', () => phone.keychain.clear()],
  ['is another', () => phone.keychain.set('vault.key', '00'.repeat(32))],
])('a restored backup whose key %s gives a clean sign-in', async (_, loseKey) => {
  await vault(await signedInApp()).write(answers, 'yes');
  loseKey();
  const app = await startApp();
  expect(app.useSession.getState()).toMatchObject({ user: null, storage: 'open' });

  await signInAs(app, 'anna');
  expect(await vault(app).read(note)).toBeNull();
  expect(await vault(app).read(answers)).toBeNull();
  expect((await startApp()).useSession.getState().user?.id).toBe('anna');
});

test('what outlived an uninstall in the keychain is wiped', async () => {
  await vault(await signedInApp()).write(tries, 3);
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
  await expect(vault(app).write(note, 'new')).rejects.toMatchObject({ name: 'StorageError' });
  expect(await vault(await startApp()).read(note)).toBe('Ґалаґан');
});

test.each([count, tries])('changes made at once to $name are all kept', async (stored) => {
  const app = await signedInApp();
  const keys = [...'ab'.repeat(10)];
  await Promise.all(keys.map((key) => vault(app).update(keyed(stored, key), (n) => (n ?? 0) + 1)));
  expect(await vault(app).read(keyed(stored, 'a'))).toBe(10);
  expect((await vault(app).keysOf(stored)).sort()).toEqual(['a', 'b']);
});

test('putting the app’s files back does not undo a secure value, and a sign-out erases it', async () => {
  const app = await signedInApp();
  await vault(app).write(answers, 'yes');
  const before = new Map(phone.disk);
  await vault(app).write(tries, 9);
  phone.disk = before;
  const restarted = await startApp();
  expect(await vault(restarted).read(tries)).toBe(9);

  await forceOut(restarted);
  expect([...phone.keychain.keys()]).toEqual(['vault.key']);
});

test('a chosen sign-out wipes entries and key with no network, but not the device’s own data', async () => {
  const app = await signedInApp();
  await vault(app).write(answers, 'yes');
  phone.disk.set('device.trust', 'list');
  await app.signOut();
  expect(vaultKeys()).toEqual([]);
  expect(phone.keychain.size).toBe(0);
  expect(phone.disk.get('device.trust')).toBe('list');
});

test('a forced sign-out keeps only the member’s own values', async () => {
  const app = await signedInApp();
  await vault(app).write(answers, 'yes');
  await forceOut(app);
  expect(vaultKeys().sort()).toEqual(['vault.entry.outbox:anna:answers', 'vault.format']);
});

test('the next member neither sees them nor erases them by signing out', async () => {
  const app = await signedInApp();
  await vault(app).write(keyed(answers, 'food'), 'hers');
  await forceOut(app);
  const hers = vaultKeys();

  await signInAs(app, 'bohdan');
  expect(await vault(app).keysOf(answers)).toEqual([]);
  await vault(app).write(keyed(answers, 'food'), 'his');
  await app.signOut();
  expect(vaultKeys()).toEqual(hers);

  const restarted = await startApp();
  await signInAs(restarted, 'anna');
  expect(await vault(restarted).read(keyed(answers, 'food'))).toBe('hers');
});

test('late work writes neither after its sign-out nor into the next member’s storage', async () => {
  const app = await signedInApp();
  const annas = vault(app);
  await app.signOut();
  await expect(annas.write(note, 'late')).rejects.toMatchObject(signedOut);
  expect(vaultKeys()).toEqual([]);

  await signInAs(app, 'bohdan');
  await vault(app).write(note, 'his');
  await expect(annas.write(note, 'late')).rejects.toMatchObject(signedOut);
  await expect(annas.read(note)).rejects.toMatchObject(signedOut);
  expect(await vault(app).read(note)).toBe('his');
});

test('a write that is under way at a sign-out does not outlast it', async () => {
  const app = await signedInApp();
  const storage = jest.requireMock('@react-native-async-storage/async-storage');
  const { setItem } = storage;
  storage.setItem = (name: string, value: string) =>
    new Promise((done) => setTimeout(() => done(setItem(name, value)), 1000));
  const writing = vault(app).write(answers, 'slow');
  await jest.advanceTimersByTimeAsync(0);
  await Promise.all([app.signOut(), writing, jest.advanceTimersByTimeAsync(1000)]);
  expect(vaultKeys()).toEqual([]);
});

describe('a declaration', () => {
  const size = z.object({ size: z.int() });
  const migrations = { 1: (old: string) => old.length, 2: (old: number) => ({ size: old }) };

  test('takes an old value through each migration in turn, once', async () => {
    const shelf = vault(await signedInApp());
    const today = declareStored({ ...note, schema: size, version: 3, migrations });
    await shelf.update(today, (value) => value);
    expect(await shelf.read(today)).toEqual({ size: 7 });
    await expect(shelf.update(note, () => 'old')).rejects.toMatchObject({
      name: 'NewerFormatError',
    });
  });

  test('with no migration drops an old value without a report', async () => {
    const shelf = vault(await signedInApp());
    expect(await shelf.read({ ...note, version: 2 })).toBeNull();
    expect(phone.reported).toEqual([]);
  });

  test('reports a value that does not fit, and reads it as absent', async () => {
    const shelf = vault(await signedInApp());
    expect(await shelf.read({ ...note, schema: size })).toBeNull();
    expect(phone.reported).toMatchObject([{ name: 'StorageError' }]);
  });

  test.each([{ schema: z.string().max(1) }, { version: 2 }])(
    'never lets a member’s work that it cannot read be taken for absent (%#)',
    async (change) => {
      const shelf = vault(await signedInApp());
      await shelf.write(answers, 'yes');
      await expect(shelf.update({ ...answers, ...change }, () => '')).rejects.toThrow('not fit');
      expect(await shelf.read(answers)).toBe('yes');
    },
  );

  test('refuses to write what it could not read back', async () => {
    const shelf = vault(await signedInApp());
    await shelf.write(count, 1);
    await expect(shelf.write(count, 1.5)).rejects.toMatchObject({ name: 'StorageError' });
    expect(await shelf.read(count)).toBe(1);
  });
});
