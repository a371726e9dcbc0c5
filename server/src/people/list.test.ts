import { plusDays } from '@companion/core/reports/calendar';
import { kyivDate } from '@companion/core/time/kyiv';
import { isNull } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { accepted, filing } from '../reports/testing/requests';
import { rollRevisions } from './tables';
import { openDesk } from './testing/desk';

const { registry, reviewers, ...desk } = openDesk();

const numbers = async (query: Record<string, string>, by = reviewers.first) =>
  (await desk.list(query, by)).map(({ serviceNumber }) => serviceNumber);

test('the unit is listed in the order of the Ukrainian alphabet', async () => {
  const surnames = (await desk.list()).map(({ fullName }) => fullName.split(' ')[0]);
  expect(surnames).toEqual(['Бондар', 'Ґалаґан', "Дем'яненко", 'Коваленко', 'Шевчук']);
});

test('People and the queue find someone by the same words', async () => {
  const { server } = registry;
  for (const email of ['member@example.org', 'id-only@example.org', 'reviewer@example.org']) {
    await accepted((await server.signIn(email)).post('/reports', filing('corpsTransfer')));
  }
  await desk.addPerson({ lastName: 'Коваленко', firstName: 'Марія', patronymic: 'Олегівна' });

  for (const [q, number] of [
    ['Коваленко О.М.', '00100001'],
    ['Галаган', '00100003'],
    ['Iрина', '00100003'],
    ['дем`яненко', '00100002'],
    ['0002', '00100002'],
  ] as const) {
    expect(await numbers({ q }), q).toEqual([number]);
    const queue = await reviewers.second.get(`/reports?scope=unit&q=${encodeURIComponent(q)}`);
    expect(queue.body.items, q).toMatchObject([{ member: { serviceNumber: number } }]);
  }
});

test('the search follows a new record, a new name, a move and a discharge at once', async () => {
  expect(await numbers({ q: 'Яремчук' })).toEqual([]);
  const { id, serviceNumber } = await desk.addPerson({ lastName: 'Яремчук' });
  expect(await numbers({ q: 'Яремчук' })).toEqual([serviceNumber]);

  await desk.grant(id, { lastName: 'Юрчук', firstName: 'Іван', patronymic: null });
  expect(await numbers({ q: 'Яремчук' })).toEqual([]);
  await desk.status(serviceNumber, '--discharged');
  expect(await numbers({ q: 'Юрчук' })).toEqual([]);
  expect((await reviewers.first.get(`/people/${id}`)).status).toBe(404);
  await desk.status(serviceNumber, '--reinstated');
  expect(await numbers({ q: 'Юрчук' })).toEqual([serviceNumber]);

  expect(await numbers({ q: 'Юрчук' }, reviewers.outside)).toEqual([]);
  await registry.change('service_number,unit_code', `${serviceNumber},А0003`);
  expect(await numbers({ q: 'Юрчук' })).toEqual([]);
  expect(await numbers({ q: 'Юрчук' }, reviewers.outside)).toEqual([serviceNumber]);
});

test('pages of namesakes miss and repeat nobody, with a search and a filter too', async () => {
  const namesakes = await desk.addPeople(
    Array.from({ length: 620 }, (_, at) => ({
      lastName: 'Ткач',
      ...(at % 9 === 0 && { email: null }),
    })),
  );
  const ids = namesakes.map(({ id }) => id).sort();
  const unaddressed = namesakes.flatMap(({ id, email }) => (email ? [] : [id])).sort();
  const listed = async (query: Record<string, string>) =>
    (await desk.list(query)).filter((one) => one.fullName === 'Ткач Іван').map(({ id }) => id);

  expect(await listed({})).toEqual(ids);
  expect(await listed({ q: 'ткач' })).toEqual(ids);
  expect(await listed({ filter: 'noAddress' })).toEqual(unaddressed);
  expect(await listed({ q: 'ткач', filter: 'noAddress' })).toEqual(unaddressed);
});

test('renamed and new people take their places in a search’s pages, with no new reading', async () => {
  const { db } = registry.server;
  const revisions = () => db.select().from(rollRevisions).where(isNull(rollRevisions.personId));
  const named = (at: number) => ({ lastName: 'Швець', firstName: `Іван${1000 + at}` });
  const people = await desk.addPeople(Array.from({ length: 120 }, (_, at) => named(2 * at)));
  await desk.list({ q: 'швець' });
  const before = await revisions();

  // The last one becomes the last of the first page, from which the second is found.
  await desk.grant(people[119]!.id, { ...named(57), patronymic: null });
  await desk.grant(people[40]!.id, { ...named(999), patronymic: null });
  await desk.grant(people[41]!.id, { ...named(0), lastName: 'Сова', patronymic: null });
  await desk.addPerson(named(131));
  const expected = (await desk.list()).filter(({ fullName }) => fullName.startsWith('Швець'));
  expect(expected[29]!.id).toBe(people[119]!.id);
  expect(await desk.list({ q: 'швець' })).toEqual(expected);
  expect(await revisions()).toEqual(before);

  await desk.addPeople(Array.from({ length: 99 }, (_, at) => named(at)));
  expect(await revisions()).not.toEqual(before);
  expect(await desk.list({ q: 'швець' })).toHaveLength(219);
});

test('each filter keeps its own people, and says whether a renewal is filed', async () => {
  const { server } = registry;
  const inDays = (days: number) => plusDays(kyivDate(server.clock.now()), days);
  const [past, first, last, later] = await desk.addPeople(
    [-1, 0, 90, 91].map((days, at) => ({
      lastName: 'Фільтр',
      firstName: 'АБВГ'[at],
      contractEnd: inDays(days),
      frozen: at === 0,
      suspended: at === 3,
    })),
  );
  await accepted((await server.signIn(first!.email!)).post('/reports', filing('contract')));
  const kept = (filter: string) => desk.list({ filter, q: 'Фільтр' });
  const ids = (...people: ({ id: string } | undefined)[]) => people.map((one) => ({ id: one!.id }));

  expect(await kept('stopped')).toMatchObject(ids(past, later));
  expect(await kept('neverSignedIn')).toMatchObject(ids(past, last, later));
  expect(await kept('noPhoto')).toHaveLength(4);
  expect(await numbers({ filter: 'noPhoto', q: 'Бондар' })).toEqual([]);
  expect(await kept('contractEnding')).toMatchObject([
    { id: first!.id, renewalFiled: true },
    { id: last!.id, renewalFiled: false },
  ]);
  await desk.send(first!.id, { signOut: true });
  expect(await kept('neverSignedIn')).toHaveLength(3);
});

test('a person’s page has their devices, filed reports and history, and is audited', async () => {
  const { id, number, email, member } = await desk.enlist();
  const report = await accepted(member.post('/reports', filing('corpsTransfer')));
  await accepted(member.post('/reports', filing('contract', {}, false)));
  expect(await desk.page(id)).toMatchObject({
    devices: [{}],
    reports: [{ id: report.id, status: 'submitted' }],
    secondReviewer: true,
  });

  await desk.status(number, '--document', 'suspended');
  await desk.grant(id, { document: 'valid' });
  await registry.change('service_number,email', `${number},other@example.org`);
  await desk.grant(id, { rankId: 5 });
  await desk.send(id, { signOut: true });
  const officers = { by: 'Ґалаґан Ірина Петрівна', confirmedBy: 'Шевчук Андрій Олегович' };
  expect((await desk.page(id)).history).toMatchObject([
    { by: officers.by, confirmedBy: null, differences: [{ field: 'signOut' }] },
    { ...officers, reason: 'Наказ 1', differences: [{ field: 'rankId', from: '2', to: '5' }] },
    { file: 'records.csv', differences: [{ field: 'email', from: email }] },
    { ...officers, differences: [{ field: 'suspended', from: 'true', to: 'false' }] },
    { by: null, reason: 'Order 2', differences: [{ field: 'suspended', to: 'true' }] },
  ]);
  const log = await registry.audit('--subject', number);
  const opening = { actor: '00100003' };
  expect(log.filter(({ action }) => action === 'person-opened')).toMatchObject([opening, opening]);
});

test('a suspended or frozen colleague is no second reviewer', async () => {
  const { id } = await desk.addPerson();
  await desk.status('00100007', '--document', 'suspended');
  expect((await desk.page(id)).secondReviewer).toBe(false);
  await desk.status('00100007', '--lift-suspension', '--frozen');
  expect((await desk.page(id)).secondReviewer).toBe(false);
});
