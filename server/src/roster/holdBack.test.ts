import { DOCUMENT_KINDS } from '@companion/core/pass/types';
import { stoppedPasses } from '@companion/core/people/status';
import { plusDays } from '@companion/core/reports/calendar';
import { expect, test } from 'vitest';
import { amendRecord } from '../records/amendRecord';
import { accepted, decide, ORDER, recordOrder, submit } from '../reports/testing/requests';
import { NEW_RECORD_HEADER, newRecord, openRegistry } from './testing/registry';

const registry = openRegistry();
const { change, audit } = registry;
const restore = async (...lines: string[]) =>
  (await registry.importLines('records', lines, '--restore-replaced')).stdout;
const setStatus = (number: string, ...flags: string[]) =>
  registry.server.run('status', number, ...flags, '--reason', 'Order 1');

test('no former address comes back, and the rest of its row is taken', async () => {
  await change(NEW_RECORD_HEADER, newRecord('1'));
  await change('service_number,email', '1,second@example.org');
  await change('service_number,email', '1,third@example.org');
  const member = await registry.server.signIn('third@example.org');

  for (const [former, position] of [
    ['n1@example.org', 'Водій'],
    ['second@example.org', 'Кухар'],
  ]) {
    const summary = await change('service_number,email,position', `1,${former},${position}`);
    expect(summary).toMatch(/Held back as replaced.*--restore-replaced.*: 1\./);
    expect(summary).toContain(`row 2, column email: "${former}" of 1`);
    expect((await member.get('/me')).body).toMatchObject({ email: 'third@example.org', position });
  }

  expect(await restore('service_number,email', '1,n1@example.org')).toContain('1 restored');
  expect((await member.get('/me')).status).toBe(401);
  expect(await change('service_number,email,rank', '1,n1@example.org,3')).not.toContain(
    'Held back',
  );
  expect(await change('service_number,email', '1,third@example.org')).toContain('Held back');
});

test('nothing that an officer replaced comes back, but a new value is taken', async () => {
  const { db, recordOf } = registry.server;
  const roster = [
    `${NEW_RECORD_HEADER},patronymic,position,contract_end`,
    `${newRecord('2')},Ілліч,Водій,до демобілізації`,
  ];
  await change(...roster);
  const imported = await recordOf('n2@example.org');
  const names = { lastName: 'Сова', firstName: 'Лев', patronymic: null };
  const service = { rankId: 5, position: 'Кухар', contractEnd: '2030-02-01' };
  const email = 'amended@example.org';
  await db.transaction((tx) => amendRecord(tx, imported.id, { email, ...names, ...service }));
  const amended = await recordOf(email);

  expect(await change(...roster)).toMatch(/0 changed, 1 unchanged.*Held back as replaced.*: 7\./s);
  expect(await recordOf(email)).toEqual(amended);
  await change('service_number,rank', '2,майор');
  expect((await recordOf(email)).rankId).toBe(16);
  await restore(...roster);
  expect(await recordOf('n2@example.org')).toEqual(imported);
});

test('a replaced name stays out in other capitals or with another apostrophe', async () => {
  const { db, recordOf } = registry.server;
  await change(NEW_RECORD_HEADER, newRecord('4').replace('Новак,Іван', "Лук'янець,іван"));
  const { id } = await recordOf('n4@example.org');
  await db.transaction((tx) => amendRecord(tx, id, { lastName: 'Сова', firstName: 'Іван' }));
  const summary = await change('service_number,last_name,first_name', '4,ЛУК’ЯНЕЦЬ,Іван');
  expect(summary).toMatch(/0 changed.*Held back as replaced.*: 1\./s);
});

test('no older roster undoes the end that an order set, and a later end is taken', async () => {
  const { number, email, member } = await registry.enlist();
  const importEnd = (end: string) => change('service_number,contract_end', `${number},${end}`);
  await importEnd('01.03.2035');
  const reviewer = await registry.server.signIn('reviewer@example.org');
  await accepted(recordOrder(reviewer, await decide(reviewer, await submit(member), 'approved')));

  for (const older of ['01.03.2035', 'open', '01.03.2025', plusDays(ORDER.end, -1)]) {
    expect(await importEnd(older)).toContain('column contract_end');
    expect((await registry.server.recordOf(email)).contractEnd).toBe(ORDER.end);
  }
  expect(await importEnd('01.03.2031')).toContain('1 changed');
});

test('a rank that only another import replaced is taken again', async () => {
  await change(NEW_RECORD_HEADER, newRecord('3'));
  await change('service_number,rank', '3,майор');
  expect(await change(NEW_RECORD_HEADER, newRecord('3'))).toContain('1 changed');
});

test.each([
  [['--frozen'], 'frozen'],
  [['--document', 'suspended'], 'suspended'],
])('no import undoes status %j, even with --restore-replaced', async (flags, status) => {
  const { number, email } = await registry.enlist();
  await setStatus(number, ...flags);
  const roster = ['service_number,document_status,rank', `${number},valid,майор`];
  for (const summary of [await change(...roster), await restore(...roster)]) {
    expect(summary).toContain(`${number} stays ${status}`);
  }
  expect(await registry.server.recordOf(email)).toMatchObject({ [status]: true, rankId: 16 });
});

const STATUSES = ['valid', 'suspended', 'revoked'];

test.each(STATUSES.flatMap((first) => STATUSES.map((second) => [first, second])))(
  'importing %s and then %s withdraws the passes that core stops, and audits their ids',
  async (...statuses) => {
    const { number, email, verdicts } = await registry.enlist();
    for (const status of statuses) {
      await change('service_number,document_status,position', `${number},${status},${status}`);
      const stopped = stoppedPasses(await registry.server.recordOf(email));
      expect(await verdicts()).toEqual(
        DOCUMENT_KINDS.map((kind) => (stopped.includes(kind) ? 'invalid' : 'valid')),
      );
      const entries = await audit('--subject', number, '--action', 'withdrawal');
      const audited = entries.flatMap(({ actor, details: { cause, passes } }) =>
        passes.map((pass: object) => ({ actor, cause, ...pass })),
      );
      const by = { actor: 'operator:test', cause: 'import', id: expect.any(String) };
      expect(new Set(audited)).toEqual(new Set(stopped.map((kind) => ({ ...by, kind }))));
    }
  },
);

test('a suspended or frozen reviewer is not counted as available', async () => {
  const reviewers = ['71', '72'].map(
    (number) => `${newRecord(number).replace('А0001', 'А0002')},reviewer,МОУ,valid`,
  );
  const roster = [`${NEW_RECORD_HEADER},role,issuer,document_status`, ...reviewers];
  expect(await change(...roster)).not.toContain('А0002');
  await setStatus('71', '--frozen');
  expect(await change(...roster)).toMatch(/one reviewer.*А0002/);
  await setStatus('72', '--document', 'suspended');
  expect(await change(...roster)).toMatch(/no reviewer.*А0002/);
});
