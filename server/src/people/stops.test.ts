import type { PersonChange } from '@companion/core/api/people';
import { expect, test } from 'vitest';
import { buildApp } from '../app';
import { outcome } from '../reports/testing/requests';
import { openDesk } from './testing/desk';

const { registry, reviewers, ...desk } = openDesk();
const HOUR_MS = 3_600_000;

test.each<[PersonChange, string[], number]>([
  [{ signOut: true }, ['invalid', 'invalid'], 401],
  [{ frozen: true }, ['invalid', 'invalid'], 401],
  [{ document: 'suspended' }, ['invalid', 'invalid'], 200],
  [{ document: 'revoked' }, ['invalid', 'valid'], 200],
  [{ defenderId: 'revoked' }, ['valid', 'invalid'], 200],
])('%o holds at once', async (change, verdicts, signedIn) => {
  const person = await desk.enlist();
  expect((await desk.send(person.id, change)).body.state).toBe('applied');
  expect(await person.verdicts()).toEqual(verdicts);
  expect((await person.member.get('/me')).status).toBe(signedIn);
});

test('a frozen person is listed but cannot sign in, whatever an import says', async () => {
  const { id, number, email } = await desk.enlist();
  expect((await desk.status(number, '--frozen')).stdout).toMatch(/now: .*frozen/);
  await registry.change('service_number,document_status,position', `${number},valid,Водій`);
  await expect(registry.server.signIn(email)).rejects.toThrow('404');
  expect(await desk.list({ filter: 'stopped', q: number })).toMatchObject([{ id, frozen: true }]);

  await desk.status(number, '--unfrozen');
  const show = await (await registry.server.signIn(email)).fetchPass();
  const code = await show(registry.server.clock.now());
  expect((await registry.server.guest.post('/qr-verify', { code })).body.verdict).toBe('valid');
});

test('the command and People leave the same kind of audit entry', async () => {
  const [one, other] = await desk.addPeople([{}, {}]);
  await desk.status(one!.serviceNumber, '--frozen');
  const { id: changeId } = (await desk.send(other!.id, { frozen: true })).body;

  const [byCommand] = await registry.audit('--subject', one!.serviceNumber);
  expect(byCommand.details.set).toEqual({ frozen: true });
  expect(await registry.audit('--subject', other!.serviceNumber)).toMatchObject([
    {
      actor: '00100003',
      action: 'status',
      details: { ...byCommand.details, reason: 'Наказ 1', changeId },
    },
  ]);
});

test('a repeat changes nothing, even after the stop was undone', async () => {
  const [person, other] = await desk.addPeople([{}, {}]);
  const body = { id: crypto.randomUUID(), reason: 'Полон', change: { frozen: true } };
  const post = (id = person!.id, sent: object = body) =>
    reviewers.first.post(`/people/${id}/changes`, sent);
  const replies = await Promise.all([post(), post()]);
  await desk.grant(person!.id, { frozen: false });

  for (const reply of [...replies, await post()]) {
    expect(reply.body).toEqual({ id: body.id, state: 'applied' });
  }
  expect(await desk.page(person!.id)).toMatchObject({ frozen: false, history: [{}, {}] });
  expect(await outcome(post(other!.id))).toBe('409 idTaken');
  expect(await outcome(post(person!.id, { ...body, change: { signOut: true } }))).toBe(
    '409 idTaken',
  );
});

test('a stop needs a reason and a document to stop, and carries no grant', async () => {
  const { id } = await desk.addPerson();
  const post = (reason: string, change: object) =>
    outcome(
      reviewers.first.post(`/people/${id}/changes`, { id: crypto.randomUUID(), reason, change }),
    );
  expect(await post(' \u200B', { frozen: true })).toBe('400 badRequest');
  for (const change of [
    {},
    { signOut: true, rankId: 22 },
    { role: 'editor' },
    { discharged: true },
  ]) {
    expect(await post('Наказ', change)).toBe('400 badRequest');
  }
  expect(await post('Наказ', { document: 'revoked' })).toBe('409 noDocument');
  expect(await post('Наказ', { defenderId: 'revoked' })).toBe('409 noDefenderId');
});

test('two reviewers cannot freeze each other at the same moment', async () => {
  const pair = await desk.addPeople([{ role: 'reviewer' }, { role: 'reviewer' }]);
  const signIns = await Promise.all(pair.map(({ email }) => registry.server.signIn(email!)));
  const replies = await Promise.all(
    signIns.map((by, at) => desk.send(pair[1 - at]!.id, { frozen: true }, by)),
  );
  expect(replies.filter(({ status }) => status === 200)).toHaveLength(1);
});

test('past 20 people in an hour a stop waits; that and a stop on a reviewer warn the operator', async () => {
  const { server } = registry;
  const [rogue, colleague] = await desk.addPeople([{ role: 'reviewer' }, { role: 'reviewer' }]);
  const people = await desk.addPeople(Array.from({ length: 23 }, () => ({})));
  const signIn = await server.signIn(rogue!.email!);
  const warnings: string[] = [];
  const app = await buildApp(server.services, false);
  app.addHook('onRequest', async (request) => {
    const warn = (_about: unknown, message: string) => warnings.push(message);
    request.log = Object.create(request.log, { warn: { value: warn } });
  });
  async function freeze({ id }: { id: string }) {
    const reply = await app.inject({
      method: 'POST',
      url: `/api/people/${id}/changes`,
      headers: { authorization: signIn.authorization },
      payload: { id: crypto.randomUUID(), reason: 'Полон', change: { frozen: true } },
    });
    return { personId: id, ...reply.json<{ id: string; state: string }>() };
  }

  await freeze(colleague!);
  expect(warnings.splice(0)).toEqual([expect.stringContaining('another reviewer')]);
  const replies = await Promise.all(people.slice(1).map(freeze));
  await app.close();
  const waiting = replies.filter(({ state }) => state === 'awaiting');
  expect(waiting).toHaveLength(3);
  expect(warnings).toEqual(Array(3).fill(expect.stringContaining('over 20 people')));

  expect((await desk.page(waiting[0]!.personId)).frozen).toBe(false);
  await desk.confirm(waiting[0]!.id);
  expect((await desk.page(waiting[0]!.personId)).frozen).toBe(true);
  expect((await desk.send(colleague!.id, { signOut: true }, signIn)).body.state).toBe('applied');
  server.clock.advance(HOUR_MS + 1000);
  expect((await desk.send(people[0]!.id, { frozen: true }, signIn)).body.state).toBe('applied');
});
