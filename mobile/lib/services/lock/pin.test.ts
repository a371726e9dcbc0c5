import { phone, signInAs, startApp, userOf } from '../testing/phone';
import type { User } from '@companion/core/api/account';

const [RIGHT, WRONG] = ['402817', '402818'];

async function start() {
  const app = await startApp();
  const store = jest.requireActual<typeof import('@/lib/stores/lock')>('@/lib/stores/lock');
  return {
    ...app,
    ...store,
    ...jest.requireActual<typeof import('./pin')>('./pin'),
    lock: () => store.useLock.getState(),
    isSignedIn: () => app.currentSession() !== null,
  };
}

async function startLocked(wrongTries = 0) {
  const app = await start();
  await signInAs(app, 'anna');
  await app.choosePin(RIGHT);
  for (let count = 0; count < wrongTries; count++) await app.tryPin(WRONG);
  return start();
}

/** The next write to the keychain lands, and the app never learns of it. */
function dieAtNextWrite() {
  const write = jest.spyOn(phone.keychain, 'set').mockImplementation((name, value) => {
    write.mockRestore();
    phone.keychain.set(name, value);
    return new Promise(() => undefined) as never;
  });
}

test('a start is locked, and the right PIN opens it and clears the count', async () => {
  const app = await startLocked(9);
  expect(app.lock()).toMatchObject({ locked: true, pin: { wrongTries: 9 } });
  expect(await app.tryPin(RIGHT)).toBe(true);
  expect(app.lock().locked).toBe(false);
  expect((await start()).lock()).toMatchObject({ locked: true, pin: { wrongTries: 0 } });
});

test('the count is in the keychain, and the PIN itself is nowhere', async () => {
  const app = await startLocked();
  const files = new Map(phone.disk);
  await app.tryPin(WRONG);
  phone.disk = files;
  expect((await start()).lock().pin?.wrongTries).toBe(1);
  expect([...phone.disk.values(), ...phone.keychain.values()].join()).not.toMatch(/\b402817\b/);
});

test('a try counts though the app is killed before it is judged', async () => {
  const app = await startLocked();
  dieAtNextWrite();
  void app.tryPin(RIGHT);
  await jest.advanceTimersByTimeAsync(0);
  expect(app.lock().locked).toBe(true);
  expect((await start()).lock().pin?.wrongTries).toBe(1);
});

test('killed at the tenth try, the app erases at its next start', async () => {
  const app = await startLocked(9);
  dieAtNextWrite();
  void app.tryPin(WRONG);
  await jest.advanceTimersByTimeAsync(0);
  expect((await start()).isSignedIn()).toBe(false);
  expect(phone.keychain.size).toBe(0);
});

test('a try that cannot be stored is not judged', async () => {
  const app = await startLocked();
  const write = jest.spyOn(phone.keychain, 'set').mockImplementation(() => {
    throw new Error('No space left');
  });
  for (const pin of [WRONG, RIGHT]) {
    await expect(app.tryPin(pin)).rejects.toMatchObject({ name: 'StorageError' });
  }
  write.mockRestore();
  expect(app.lock().locked).toBe(true);
});

test('ten wrong tries erase, however the clock is moved between them', async () => {
  let app = await startLocked();
  for (let count = 1; count <= 10; count++) {
    expect(app.isSignedIn()).toBe(true);
    expect(await app.tryPin(WRONG)).toBe(false);
    jest.setSystemTime(Date.now() + (-2) ** count * 86_400_000);
    app = await start();
  }
  expect(app.isSignedIn()).toBe(false);
});

test('tries typed faster than they are judged all count, and an eleventh opens nothing', async () => {
  const app = await startLocked();
  const tries = await Promise.allSettled([...Array(10).fill(WRONG), RIGHT].map(app.tryPin));
  expect(tries.at(-1)).toMatchObject({ reason: { name: 'SignedOutError' } });
  expect(app.isSignedIn()).toBe(false);
});

test('a keychain that cannot be read does not pass for one with no PIN', async () => {
  await startLocked();
  phone.keychain.set('vault.secure', 'spoilt');
  expect((await start()).useSession.getState()).toMatchObject({
    user: null,
    storage: 'unreadable',
  });
});

test('the next sign-in on the phone has no PIN', async () => {
  const app = await startLocked(3);
  await app.forgetPin();
  await signInAs(app, 'bohdan');
  expect(app.lock()).toMatchObject({ locked: false, pin: null });
});

describe.each<Partial<User>>([{ role: 'editor' }, { role: 'member', withheldRole: 'reviewer' }])(
  'the first PIN of %o',
  (roles) => {
    type App = Awaited<ReturnType<typeof start>>;
    const shiftClock = (minutes: number) => jest.setSystemTime(Date.now() + minutes * 60_000);

    test.each<[string, (app: App) => Promise<App> | void]>([
      ['“Not now”', (app) => app.putOffPin()],
      ['a restart', start],
      ['ten minutes', () => shiftClock(10)],
      ['a clock turned back', () => shiftClock(-1)],
    ])('needs a new code after %s', async (_, delay) => {
      let app = await start();
      app.noteAcceptedCode();
      await signInAs(app, 'anna');
      await app.updateUser(app.requireSession(), { ...userOf('anna'), ...roles });
      app = (await delay(app)) ?? app;

      expect(await app.choosePin(RIGHT)).toBe(false);
      expect(app.lock().pin).toBeNull();
      app.noteAcceptedCode();
      expect(await app.choosePin(RIGHT)).toBe(true);
    });
  },
);
