import { describe, expect, test } from 'vitest';
import { NEW_RECORD_HEADER, newRecord, openRegistry } from './testing/registry';

const registry = openRegistry();
const { change, importLines, exported, audit } = registry;

describe('rows', () => {
  test('are matched by service number, and what is missing changes nothing', async () => {
    const before = await registry.server.recordOf('member@example.org');
    const summary = await change(
      'Особистий номер;Звання;Посада;По батькові;Роль',
      '0010 0001;сержант;;;',
      '00100003;капітан;;;',
    );
    expect(summary).toContain('0 added, 1 changed, 1 unchanged');
    expect(await registry.server.recordOf('member@example.org')).toEqual({ ...before, rankId: 5 });
    expect((await registry.server.recordOf('reviewer@example.org')).role).toBe('reviewer');
  });

  const mixed = [
    `${NEW_RECORD_HEADER},document_status,defender_id_number,defender_id_valid_until`,
    newRecord('1'),
    '2,n2@example.org,Новак,Іван,03/04/1990,отаман,А9999',
    newRecord('3'),
    newRecord('3'),
    '4,,Новак,Іван,01.02.2000,солдат,',
    `${newRecord('5')},valid`,
    `${newRecord('6')},,D-6,`,
    `${newRecord('7')},,,31.12.2035`,
    '100001,member@example.org,Коваленко,Олександр,15.03.1994,солдат,А0001',
    newRecord('8').replace('2000', '2020'),
    newRecord('2'),
    newRecord(''),
  ];

  test('that are bad stop the whole import, each with its number, column and cause', async () => {
    const [before, entries] = [await exported(), await audit()];
    const { code, stderr } = await importLines('records', mixed);
    expect(code).toBe(1);
    expect(stderr.replaceAll('records.csv, ', '').trim().split('\n')).toEqual([
      expect.stringMatching(/^row 3, column birth_date: "03\/04\/1990" could have the day/),
      expect.stringMatching(/^row 3, column rank: "отаман" is not a rank/),
      expect.stringMatching(/^row 3, column unit_code: "А9999" is not a known unit/),
      'row 11, column birth_date: "01.02.2020" gives an age outside 14 to 100',
      'row 13, column service_number: is empty',
      'row 4, column service_number: "3" is also in row 5',
      'row 5, column service_number: "3" is also in row 4',
      'row 6, column unit_code: is needed for a new service number',
      'row 7, column issuer: is needed with a document',
      'row 8, column defender_id_valid_until: is needed with defender_id_number',
      'row 9, column defender_id_number: is needed with defender_id_valid_until',
      expect.stringMatching(/^row 10, column service_number: "100001" has lost the leading zeros/),
      'row 12, column service_number: "2" is also in row 3',
      expect.stringMatching(/^records.csv has no column for issuer. Its headers are: "service_n/),
      expect.stringMatching(/--column issuer=HEADER.*--value issuer=TEXT/),
      expect.stringMatching(/^Nothing was imported: 11 bad rows.*--skip-bad-rows/),
    ]);
    expect([await exported(), await audit()]).toEqual([before, entries]);
  });

  test('that are good are taken with --skip-bad-rows, but never in a dry run', async () => {
    const [before, entries] = [await exported(), await audit()];
    const counts = '1 added, 0 changed, 0 unchanged, 11 skipped';
    const dry = await importLines('records', mixed, '--skip-bad-rows', '--dry-run');
    expect(dry.stdout).toContain(`nothing saved: ${counts}`);
    expect([await exported(), await audit()]).toEqual([before, entries]);

    expect((await importLines('records', mixed, '--skip-bad-rows')).stdout).toContain(counts);
    expect(await exported()).toBe(
      `${before}1,n1@example.org,Новак,Іван,,2000-02-01,2,,А0001,member,,,,,\n`,
    );
    expect((await audit('--subject', 'records')).at(-1)).toMatchObject({
      actor: 'operator:test',
      details: { files: ['records.csv'], added: 1, skipped: 11 },
    });
  });

  test.each([
    ['service_number,document_status\n100001,revoked', 'has lost the leading zeros of "00100001"'],
    [
      `${NEW_RECORD_HEADER}\n100001,moved@example.org,Коваленко,Олександр,15.03.1994,солдат,А0001`,
      'has lost the leading zeros of "00100001"',
    ],
    [`${NEW_RECORD_HEADER}\nб/н,,Новак,Іван,01.02.2000,солдат,А0001`, 'has no digit'],
    ['service_number,defender_id_valid_until\n00100001,31.12.1935', 'is in the last century'],
    ['service_number,contract_end\n00100001,01.02.1930', 'is in the last century'],
    [
      `${NEW_RECORD_HEADER.replace('rank', 'Чин')}\n${newRecord('30')}`,
      'Ignored columns of records.csv: "Чин"',
    ],
  ])('that only look right are refused with the true cause (%#)', async (file, cause) => {
    expect(await importLines('records', [file])).toMatchObject({
      code: 1,
      stderr: expect.stringContaining(cause),
    });
  });

  test('of several files are applied in order, all or none', async () => {
    const { folder, server } = registry;
    const first = folder.write('first.csv', `${NEW_RECORD_HEADER}\n${newRecord('20')}`);
    const second = folder.write('second.csv', 'service_number,rank\n20,майор');
    const bad = folder.write('bad.csv', 'service_number,rank\n21,майор');
    expect((await server.run('import', 'records', first, second, bad)).code).toBe(1);
    await expect(server.recordOf('n20@example.org')).rejects.toThrow();
    await server.run('import', 'records', first, second);
    expect((await server.recordOf('n20@example.org')).rankId).toBe(16);
  });
});

describe('a status', () => {
  const statusOf = (number: string, status: string) =>
    change('service_number,document_status', `${number},${status}`);

  test.each([
    ['suspended', ['invalid', 'invalid']],
    ['revoked', ['invalid', 'valid']],
  ])('%s withdraws its passes, and an old file cannot undo it', async (status, after) => {
    const { number, member, verdicts } = await registry.enlist();
    await statusOf(number, status);
    expect(await verdicts()).toEqual(after);

    expect(await statusOf(number, 'valid')).toContain(`row 2: ${number} stays ${status}`);
    expect((await member.get('/document')).body.status).toBe(status);
    expect(await audit('--subject', number, '--action', 'status')).toMatchObject([
      { action: 'status', details: { from: 'valid', to: status, file: 'records.csv', row: 2 } },
    ]);
  });

  test('revoked after suspended leaves the defender’s ID stopped', async () => {
    const { number, member } = await registry.enlist();
    await statusOf(number, 'suspended');
    await statusOf(number, 'revoked');
    expect((await member.get('/qr-token?kind=defenderId')).status).toBe(403);
    expect(await statusOf(number, 'suspended')).toContain('stays revoked');
  });

  test('suspended after revoked stops the defender’s ID too, and keeps the revocation', async () => {
    const { number, verdicts } = await registry.enlist();
    await statusOf(number, 'revoked');
    expect(await statusOf(number, 'suspended')).toContain(`${number} stays revoked`);
    expect(await verdicts()).toEqual(['invalid', 'invalid']);
  });

  test('set by command survives an import: a discharge, and a revoked defender’s ID', async () => {
    const [left, lost] = [await registry.enlist(), await registry.enlist()];
    await registry.server.run('status', left.number, '--discharged', '--reason', 'Order 1');
    await registry.server.run(
      'status',
      lost.number,
      '--defender-id',
      'revoked',
      '--reason',
      'Lost',
    );
    const summary = await change(
      'service_number,document_status,defender_id_number,defender_id_valid_until',
      `${left.number},valid,,`,
      `${lost.number},valid,D-new,31.12.2036`,
    );
    expect(summary).toContain(`${left.number} stays discharged`);
    expect(summary).toContain(`${lost.number} has a new defender's ID, which stays revoked`);
    expect((await lost.member.get('/defender-id')).body.status).toBe('revoked');
    expect(await exported()).not.toContain(left.email);
  });

  test('issues a document to a member who had none', async () => {
    const member = await registry.server.signIn('id-only@example.org');
    expect((await member.get('/document')).status).toBe(404);
    await change('service_number,document_status,issuer', '00100002,valid,МОУ');
    expect((await member.get('/document')).body).toMatchObject({ status: 'valid', issuer: 'МОУ' });
  });
});

describe('a change', () => {
  test('of name, rank or a past contract end withdraws nothing, and reaches the verdict', async () => {
    const { number, member, verdicts } = await registry.enlist();
    await change(
      'service_number,last_name,first_name,patronymic,rank,contract_end',
      `${number},Ґудзь-Кир'ян,В’ячеслав,Лукʼянович,майор,01.01.2020`,
    );
    expect(await verdicts()).toEqual(['valid', 'valid']);
    const code = await (await member.fetchPass())(registry.server.clock.now());
    expect((await registry.server.guest.post('/qr-verify', { code })).body.holder).toMatchObject({
      fullName: "Ґудзь-Кир'ян В’ячеслав Лукʼянович",
      rankId: 16,
    });
  });

  test('of address ends the member’s sign-ins; a change of its case does not', async () => {
    const { number, email, member, verdicts } = await registry.enlist();
    await change('service_number,email', `${number},${email.toUpperCase()}`);
    expect((await member.get('/me')).status).toBe(200);

    const summary = await change('service_number,email', `${number},moved@example.org`);
    expect(summary).toContain('Sign-ins ended by a changed address: 1');
    expect((await member.get('/me')).status).toBe(401);
    expect(await verdicts()).toEqual(['invalid', 'invalid']);
  });

  test('of address, reapplied after a restore, withdraws the passes again', async () => {
    const { number, verdicts } = await registry.enlist();
    await registry.server.run('after-restore');
    await change('service_number,email', `${number},safe@example.org`);
    expect(await verdicts()).toEqual(['invalid', 'invalid']);
  });

  test('of a defender’s ID’s last day withdraws its pass only if that would outlast it', async () => {
    const { number, verdicts } = await registry.enlist();
    await change('service_number,defender_id_valid_until', `${number},31.12.2030`);
    expect(await verdicts()).toEqual(['valid', 'valid']);
    await change('service_number,defender_id_valid_until', `${number},05.01.2027`);
    expect(await verdicts()).toEqual(['valid', 'invalid']);
  });

  test('of role holds at once and is audited; units short of reviewers are listed', async () => {
    const { number, member } = await registry.enlist();
    const alone = await change('service_number,unit_code,role', `${number},А0005,reviewer`);
    expect(alone).toMatch(/one reviewer.*: А0003, А0005\./);
    expect((await member.get('/reports?scope=unit')).status).toBe(200);

    const none = await change('service_number,role', `${number},member`);
    expect(none).toContain('Units with no reviewer: А0004, А0005.');
    expect((await member.get('/reports?scope=unit')).status).toBe(403);
    const roles = await audit('--subject', number, '--action', 'role');
    expect(roles.map(({ details }) => details.to)).toEqual(['reviewer', 'member']);
  });
});
