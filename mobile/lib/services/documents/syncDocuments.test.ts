import { phone, signInAs, startApp, type App, type Reply } from '../testing/phone';
import { issueCredential } from '@companion/core/pass/issue';
import { photoCodeOf, photoHashOf } from '@companion/core/pass/photo';

const OLD_FACE = Uint8Array.of(1);
const NEW_FACE = Uint8Array.of(2);
const HOLDER = { fullName: 'Дем’яненко Ївга', rankId: 2 };

function fieldsWith(face: Uint8Array, status = 'valid'): Reply {
  const data = { ...HOLDER, status, photoCode: photoCodeOf(face), photoUrl: '/api/photos/link' };
  return { status: 200, data };
}

async function passWith(face: Uint8Array): Promise<Reply> {
  const credential = await issueCredential(
    {
      ...HOLDER,
      kind: 'document',
      issuedAt: 1,
      expiresAt: 2,
      passId: new Uint8Array(6),
      devicePublicKey: new Uint8Array(32),
      photoHash: photoHashOf(face),
    },
    { keyId: new Uint8Array(4), sign: () => new Uint8Array(64) },
  );
  return { status: 200, data: { credential: Buffer.from(credential).toString('base64url') } };
}

const photoOf = (face: Uint8Array): Reply => ({ status: 200, data: face.slice().buffer });

/** A part left out gets no answer. */
function serve(fields: Reply, pass?: Promise<Reply> | Reply, photo?: Reply) {
  const replies = { '/document': fields, '/qr-token': pass, '/api/photos/link': photo };
  phone.answer = ({ path }) => replies[path as keyof typeof replies] ?? Promise.reject(new Error());
}

const slotOf = (app: App) => app.useDocumentSlots.getState().document;

let app: App;

beforeEach(async () => {
  app = await startApp();
  await signInAs(app, 'anna');
  serve(fieldsWith(OLD_FACE), passWith(OLD_FACE), photoOf(OLD_FACE));
  await app.syncDocument.document();
});

test('the document, its pass and its photo are there after a restart', async () => {
  expect(slotOf(app).held?.photo).toMatch(/base64,AQ==$/);
  expect(slotOf(await startApp()).held).toEqual(slotOf(app).held);
});

test('an unchanged photo is not fetched again', async () => {
  phone.sent = [];
  await app.syncDocument.document();
  expect(phone.sent.map(({ path }) => path)).toEqual(['/document', '/qr-token']);
});

test.each([
  ['does not arrive', () => undefined],
  ['was issued for the old one', () => passWith(OLD_FACE)],
])('a new photo code is not taken when its pass %s', async (_, pass) => {
  const before = slotOf(app).held;
  serve(fieldsWith(NEW_FACE), pass(), photoOf(NEW_FACE));
  await expect(app.syncDocument.document()).rejects.toThrow();
  expect(slotOf(app).held).toEqual(before);
});

test('a photo that does not arrive costs no pass, and the old face goes', async () => {
  serve(fieldsWith(NEW_FACE), passWith(NEW_FACE));
  await expect(app.syncDocument.document()).rejects.toThrow();
  const pass = (await passWith(NEW_FACE)).data;
  expect(slotOf(await startApp()).held).toMatchObject({ pass, photo: null });
});

test.each<[string, Reply, Reply?]>([
  ['a revocation', fieldsWith(OLD_FACE, 'revoked'), undefined],
  ['a refused pass', fieldsWith(OLD_FACE), { status: 403 }],
  ['a document that is gone', { status: 404 }, undefined],
])('%s drops the pass for good, even with storage full', async (_, fields, pass) => {
  phone.full = true;
  serve(fields, pass);
  await app.syncDocument.document();
  expect(slotOf(app).held?.pass).toBeFalsy();
  expect(slotOf(await startApp()).held?.pass).toBeFalsy();
});

test('a captive portal’s 404 drops nothing', async () => {
  serve({ status: 404, foreign: true });
  await expect(app.syncDocument.document()).rejects.toThrow();
  expect(slotOf(app).held?.pass).toBeTruthy();
});

test('with storage full the fresh document shows as unsaved, and the stored one stays', async () => {
  const before = slotOf(app).held;
  phone.full = true;
  serve(fieldsWith(NEW_FACE), passWith(NEW_FACE), photoOf(NEW_FACE));
  await app.syncDocument.document();
  expect(slotOf(app)).toMatchObject({ unsaved: true, held: { fields: fieldsWith(NEW_FACE).data } });
  expect(slotOf(await startApp()).held).toEqual(before);
});
