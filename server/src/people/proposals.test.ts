import type { PersonChange, Proposal } from '@companion/core/api/people';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { storePhoto } from '../records/storePhoto';
import { outcome } from '../reports/testing/requests';
import { personChanges } from './tables';
import { openDesk } from './testing/desk';
import { picture } from './testing/picture';

const { registry, reviewers, ...desk } = openDesk();

async function awaiting(id: string, by = reviewers.second): Promise<Proposal | undefined> {
  const { items } = (await by.get('/people/changes')).body;
  return items.find((proposal: Proposal) => proposal.id === id);
}
const decline = (id: string, by = reviewers.second) =>
  by.post(`/people/changes/${id}/decline`, { reason: 'Наказу немає' });
const upload = async (id: string, image: Buffer) =>
  reviewers.first.post(`/people/${id}/photos`, image, { 'content-type': 'image/png' });

const STOPPED = {
  frozen: true,
  suspended: true,
  documentIssuedAt: new Date(),
  documentRevoked: true,
  defenderIdNumber: 'D-1',
  defenderIdValidUntil: '2099-01-01',
  defenderIdRevoked: true,
  contractEnd: '2030-01-01',
};
const NAME = { lastName: 'Ґудзь', firstName: 'Лев', patronymic: 'Якович' };

test.each<[PersonChange, object]>([
  [{ email: ' New@Example.org' }, { email: 'new@example.org' }],
  [NAME, { fullName: 'Ґудзь Лев Якович' }],
  [{ rankId: 5 }, { rankId: 5 }],
  [{ position: 'Старший\n водій' }, { position: 'Старший водій' }],
  [{ contractEnd: 'open' }, { contractEnd: null, contractOpenEnded: true }],
  [{ contractEnd: null }, { contractEnd: null }],
  [{ frozen: false }, { frozen: false, suspended: true }],
  [{ liftSuspension: true }, { suspended: false, document: 'revoked' }],
  [{ document: 'valid' }, { document: 'valid', frozen: true }],
  [{ defenderId: 'valid' }, { defenderId: { status: 'valid' } }],
])('%o waits for a second reviewer', async (change, after) => {
  const person = await desk.addPerson(STOPPED);
  const id = await desk.propose(person.id, change);
  expect(await desk.page(person.id)).not.toMatchObject(after);
  expect(await outcome(desk.confirm(id, reviewers.first))).toBe('403 ownProposal');

  for (const { body } of await Promise.all([desk.confirm(id), desk.confirm(id)])) {
    expect(body).toEqual({ id, state: 'applied' });
  }
  expect(await desk.page(person.id)).toMatchObject({ ...after, proposals: [] });
  expect(await outcome(desk.send(person.id, change))).toBe('409 nothingToChange');
});

test('a new address shuts the old mailbox out, and going back to it is pointed out', async () => {
  const { id, email, member, verdicts } = await desk.enlist();
  const proposal = await desk.propose(id, { email: 'safe@example.org' });
  expect(await awaiting(proposal)).toMatchObject({
    proposer: { fullName: 'Ґалаґан Ірина Петрівна' },
    differences: [{ field: 'email', from: email, to: 'safe@example.org' }],
    warning: null,
  });
  await desk.confirm(proposal);
  expect((await member.get('/me')).status).toBe(401);
  expect(await verdicts()).toEqual(['invalid', 'invalid']);

  const back = await desk.propose(id, { email });
  expect((await awaiting(back))?.warning).toBe('formerAddress');
  await desk.confirm(back);
  expect((await desk.page(id)).email).toBe(email);
});

test('a discharged person does not get back in through a second record with no address', async () => {
  const [former, second, relative] = await desk.addPeople([
    { dischargedAt: new Date() },
    { email: null },
    { email: null, birthDate: '1975-04-03' },
  ]);
  const change = { email: former!.email! };
  expect(await outcome(desk.send(second!.id, change))).toBe('409 secondRecord');
  expect(await outcome(desk.send(relative!.id, change))).toBe('200');
});

test('unfreezing someone ahead of their new address is pointed out', async () => {
  const { id } = await desk.addPerson({ frozen: true });
  const unfreeze = await desk.propose(id, { frozen: false });
  const address = await desk.propose(id, { email: 'back@example.org' });
  expect((await awaiting(unfreeze))?.warning).toBe('addressAwaits');
  await desk.confirm(address);
  expect((await awaiting(unfreeze))?.warning).toBeNull();
});

test('nobody proposes, sees or decides a change to their own record', async () => {
  const { id } = await registry.server.recordOf('reviewer2@example.org');
  for (const own of [id, id.toUpperCase()]) {
    expect(await outcome(desk.send(own, { rankId: 22 }, reviewers.second))).toBe('403 ownRecord');
  }
  expect((await desk.page(id)).secondReviewer).toBe(false);
  const proposal = await desk.propose(id, { rankId: 22 });
  expect(await awaiting(proposal)).toBeUndefined();
  expect(await outcome(desk.confirm(proposal))).toBe('403 ownRecord');
  expect(await outcome(decline(proposal))).toBe('403 ownRecord');
});

test('a proposal is declined, or withdrawn by its author, for good', async () => {
  const person = await desk.addPerson();
  for (const [by, state] of [
    [reviewers.second, 'declined'],
    [reviewers.first, 'withdrawn'],
  ] as const) {
    const id = await desk.propose(person.id, { rankId: 5 });
    await decline(id, by);
    expect((await decline(id, by)).body).toEqual({ id, state });
    expect(await outcome(desk.confirm(id))).toBe(`409 ${state}`);
  }
  const closed = { comment: 'Наказу немає' };
  expect(await desk.page(person.id)).toMatchObject({ rankId: 2, proposals: [closed, closed] });
});

const importing = (column: string, value: string) => (number: string) =>
  registry.change(`service_number,${column}`, `${number},${value}`);
const setting =
  (...flags: string[]) =>
  (number: string) =>
    desk.status(number, ...flags);

test.each([
  ['suspended', setting('--document', 'suspended'), setting('--lift-suspension')],
  ['frozen', setting('--frozen'), setting('--unfrozen')],
  ['discharged', setting('--discharged'), setting('--reinstated')],
  ['made a member', importing('role', 'member'), importing('role', 'reviewer')],
  ['moved', importing('unit_code', 'А0003'), importing('unit_code', 'А0001')],
])('a proposal lapses for good when its author is %s', async (_, lose, regain) => {
  const [author, person] = await desk.addPeople([{ role: 'reviewer' }, {}]);
  const signIn = await registry.server.signIn(author!.email!);
  const id = await desk.propose(person!.id, { rankId: 5 }, signIn);
  await lose(author!.serviceNumber);
  await regain(author!.serviceNumber);
  expect(await awaiting(id)).toBeUndefined();
  expect(await outcome(desk.confirm(id))).toBe('409 lapsed');
});

test('a proposal lapses when its field changes, even back, and outlives other changes', async () => {
  const { id, serviceNumber } = await desk.addPerson({ frozen: true });
  const unfreeze = await desk.propose(id, { frozen: false });
  const rank = await desk.propose(id, { rankId: 5 });
  const post = await desk.propose(id, { position: 'Водій' });
  const rival = await desk.propose(id, { position: 'Кухар' });
  await desk.status(serviceNumber, '--unfrozen');
  await desk.status(serviceNumber, '--frozen');
  await importing('rank', 'старший солдат')(serviceNumber);

  expect(await outcome(desk.confirm(post))).toBe('200');
  for (const lapsed of [unfreeze, rank, rival]) {
    expect(await outcome(desk.confirm(lapsed))).toBe('409 lapsed');
  }
  // As if it had been made while the import was under way, unseen by the trigger.
  const unseen = registry.server.db.update(personChanges).set({ state: 'awaiting' });
  await unseen.where(eq(personChanges.id, rank));
  expect(await outcome(desk.confirm(rank))).toBe('409 lapsed');
});

test('a photo is seen before and after, and lapses if another is stored first', async () => {
  const [person, other] = await desk.addPeople([{}, {}]);
  expect(await outcome(upload(person!.id, Buffer.from('no picture')))).toBe('400 badPhoto');
  const { id: photo, portrait } = (await upload(person!.id, await picture('navy'))).body;
  expect(await outcome(desk.send(other!.id, { photo }))).toBe('409 photoGone');
  const id = await desk.propose(person!.id, { photo });
  const next = (await upload(other!.id, await picture('olive'))).body;

  expect((await awaiting(id))?.differences).toEqual([{ field: 'photo', from: null, to: portrait }]);
  await desk.confirm(id);
  expect((await desk.page(person!.id)).portrait).toBe(portrait);

  const overtaken = await desk.propose(other!.id, { photo: next.id });
  const bytes = Buffer.from('imported');
  await storePhoto(registry.server.db, other!.id, { image: bytes, portrait: bytes, hash: bytes });
  expect(await outcome(desk.confirm(overtaken))).toBe('409 lapsed');
});

test('another unit’s reviewer finds nothing, and a suspended one is refused everything', async () => {
  const [person, officer] = await desk.addPeople([{}, { role: 'reviewer', suspended: true }]);
  const suspended = await registry.server.signIn(officer!.email!);
  const id = await desk.propose(person!.id, { rankId: 5 });
  const image = await picture('grey');

  for (const [by, status] of [
    [reviewers.outside, 404],
    [suspended, 403],
  ] as const) {
    const replies = [
      await by.get(`/people/${person!.id}`),
      await by.post(`/people/${person!.id}/photos`, image, { 'content-type': 'image/png' }),
      await desk.send(person!.id, { frozen: true }, by),
      await desk.confirm(id, by),
      await decline(id, by),
    ];
    expect(replies.map((reply) => reply.status)).toEqual(replies.map(() => status));
  }
  expect(await awaiting(id, reviewers.outside)).toBeUndefined();
  expect(await desk.list({ q: 'Коваленко' }, reviewers.outside)).toEqual([]);
  for (const path of ['/people', '/people/changes']) {
    expect((await suspended.get(path)).status).toBe(403);
  }
});
