import { phone, signInAs, startApp, type App, type Reply } from '../testing/phone';
import { digestOf } from '@companion/core/sync/digest';
import { syncReply } from '../testing/syncReply';

jest.mock('@/lib/device/notices/notices', () => ({}));
jest.mock('../push/registration', () => ({ syncPushToken: async () => undefined }));
jest.mock('expo-file-system', () =>
  jest.requireActual('@/testing/fileSystem').fileSystemOn(() => new Map()),
);

const ISSUED = '2027-01-06T09:00:00.000Z';
const PHOTO_URL = '/api/photos/link';
const CARD = {
  userId: 'anna',
  fullName: 'Дем’яненко Ївга',
  rankId: 2,
  serviceNumber: '00100009',
  rank: 'Private',
  unitName: 'Навчальний центр',
  unitCode: 'А0000',
  position: null,
  birthDate: '1998-05-20',
  issuer: 'Міністерство оборони України',
  status: 'valid',
  issuedAt: ISSUED,
};
const NO_PASSES = { document: null, defenderId: null };

const passFor = (face: string) => ({
  docKind: 'document',
  userId: 'anna',
  issuedAt: ISSUED,
  expiresAt: ISSUED,
  credential: `for ${face}`,
});

const replyWith = (face: string, change: object = {}) =>
  syncReply({
    passes: { ...NO_PASSES, document: passFor(face) },
    document: CARD,
    face: { photoCode: face },
    photoUrl: PHOTO_URL,
    ...change,
  });

const photoOf = (byte: number): Reply => ({ status: 200, data: Uint8Array.of(byte).buffer });

/** Whatever else is asked gets no answer. */
function serve(synced: Reply, photo?: Reply | Promise<Reply>) {
  const replies: Record<string, typeof photo> = { '/sync': synced, [PHOTO_URL]: photo };
  phone.answer = ({ path }) => replies[path] ?? Promise.reject(new Error());
}

const sync = () => jest.requireActual('../sync').syncNow();
const slotOf = (app: App) => app.useDocumentSlots.getState().document;

let app: App;

beforeEach(async () => {
  app = await startApp();
  await signInAs(app, 'anna');
  serve(replyWith('old face'), photoOf(1));
  await sync();
  phone.sent = [];
});

test('the document, its pass and its photo are there after a restart', async () => {
  expect(slotOf(app).held?.photo).toMatch(/base64,AQ==$/);
  expect(slotOf(await startApp()).held).toEqual(slotOf(app).held);
});

test('after a restart, an unchanged card and photo are not fetched again', async () => {
  const before = slotOf(app).held!;
  app = await startApp();
  const [document, face] = [CARD, { photoCode: 'old face' }].map(digestOf);
  serve(replyWith('renewed', { document, face, photoUrl: null }));
  await sync();

  expect(phone.sent[0].body).toMatchObject({
    known: expect.arrayContaining([document, face]),
    lacksPhoto: false,
  });
  expect(phone.sent.map(({ path }) => path)).not.toContain(PHOTO_URL);
  expect(slotOf(app).held).toEqual({ ...before, pass: passFor('renewed') });
});

test('a photo that does not arrive costs no pass, the old face goes, and it is asked for again', async () => {
  serve(replyWith('new face'));
  await sync();
  expect(slotOf(await startApp()).held).toMatchObject({ pass: passFor('new face'), photo: null });

  phone.sent = [];
  await sync();
  expect(phone.sent[0].body.lacksPhoto).toBe(true);
});

test('a photo that arrives after a revocation brings no pass back', async () => {
  let deliver = (_: Reply) => {};
  serve(replyWith('new face'), new Promise((resolve) => (deliver = resolve)));
  const slow = sync();
  await jest.advanceTimersByTimeAsync(0);
  serve(replyWith('new face', { document: { ...CARD, status: 'revoked' }, passes: NO_PASSES }));
  const later = sync();
  await jest.advanceTimersByTimeAsync(0);
  deliver(photoOf(2));
  await Promise.all([slow, later]);
  expect(slotOf(await startApp()).held).toMatchObject({ pass: null, photo: expect.any(String) });
});

test.each([
  ['a revocation', { ...CARD, status: 'revoked' }],
  ['a refused pass', CARD],
  ['a document that is gone', null],
])('%s drops the pass for good, even with storage full', async (_, document) => {
  phone.full = true;
  serve(replyWith('old face', { document, passes: NO_PASSES }));
  await sync();
  expect(slotOf(app).held?.pass).toBeFalsy();
  expect(slotOf(await startApp()).held?.pass).toBeFalsy();
});

test.each([200, 401, 404])('a captive portal’s %i drops nothing', async (status) => {
  serve({ ...syncReply(), status, foreign: true });
  await sync();
  expect(slotOf(app).held?.pass).toEqual(passFor('old face'));
});

test('with storage full the fresh document shows as unsaved, and the stored one stays', async () => {
  const before = slotOf(app).held;
  phone.full = true;
  serve(replyWith('new face'), photoOf(2));
  await sync();
  expect(slotOf(app)).toMatchObject({ unsaved: true, held: { pass: passFor('new face') } });
  expect(slotOf(await startApp()).held).toEqual(before);
});
