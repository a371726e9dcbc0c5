import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { decide, submit } from '../reports/testing/requests';
import { Client, signInAt } from '../testing/client';
import { hasPostgres } from '../testing/postgres';
import { setUpByTheGuide } from './testing/guide';

const MEMBER = { serviceNumber: '00100001', email: 'member@example.org' };
const REVIEWER = { serviceNumber: '00100003', email: 'reviewer@example.org' };
const EDITOR = { serviceNumber: '00100004', email: 'editor@example.org' };
const PATIENCE_MS = 300_000;

describe.runIf(hasPostgres)('the operator’s guide, as written', { timeout: PATIENCE_MS }, () => {
  let machine: Awaited<ReturnType<typeof setUpByTheGuide>>;
  let url: string;

  const signIn = (pair: typeof MEMBER) => signInAt(url, pair, machine.lastCode);
  const verify = async (show: () => Promise<string>) =>
    (await new Client(url).post('/qr-verify', { code: await show() })).body;

  beforeEach(async () => {
    machine = await setUpByTheGuide();
    url = await machine.startServer();
    await machine.follow('Import');
  }, PATIENCE_MS);
  afterEach(() => machine.close());

  test('leads from an empty PostgreSQL to a valid code, and then to a revoked one', async () => {
    const member = await signIn(MEMBER);
    const [document, id] = [await member.fetchPass(), await member.fetchPass('defenderId')];
    const { verdict, holder } = await verify(document);
    expect([verdict, holder.fullName]).toEqual(['valid', 'Коваленко Олександр Миколайович']);
    expect((await fetch(url + holder.photoUrl)).headers.get('content-type')).toBe('image/webp');

    await machine.follow('Revoke a document');
    expect(await verify(document)).toMatchObject({ verdict: 'invalid', reason: 'withdrawn' });
    expect(await machine.follow('Search the log')).toContain('Order 12');

    await expect(machine.follow('Rotate the key')).rejects.toThrow('0 of the 14 days');
    await machine.type('service-companion keys activate --force');
    expect((await verify(id)).verdict).toBe('valid');

    await machine.follow('A lost phone');
    expect((await member.get('/me')).status).toBe(401);
    expect((await verify(id)).reason).toBe('withdrawn');

    const exposed = await signIn(MEMBER);
    const exposedId = await exposed.fetchPass('defenderId');
    await machine.stopServer();
    await machine.type('cp companion.env leaked.env');
    await machine.follow('A leaked or lost SECRET_KEY');
    url = await machine.startServer();
    expect((await verify(exposedId)).reason).toBe('unknownKey');
    expect((await exposed.via(url).get('/me')).status).toBe(401);
    await expect(machine.type('. ./leaked.env; service-companion keys add')).rejects.toThrow(
      'SECRET_KEY is not the one',
    );
    const renewed = await (await signIn(MEMBER)).fetchPass('defenderId');
    expect((await verify(renewed)).verdict).toBe('valid');
  });

  test('brings back records, reports and keys after a wipe, and no pass that was withdrawn since', async () => {
    const [member, reviewer] = [await signIn(MEMBER), await signIn(REVIEWER)];
    const { id } = await decide(reviewer, await submit(member, 'corpsTransfer'), 'approved');
    const report = (await member.get(`/reports/${id}`)).body;
    const [document, defenderId] = [await member.fetchPass(), await member.fetchPass('defenderId')];
    const recordsAndKeys = () =>
      machine.type('service-companion export records; service-companion keys list');
    await machine.follow('Back up');

    const unknownToTheDump = await reviewer.fetchPass();
    const ofDischarged = await (await signIn(EDITOR)).fetchPass();
    await machine.type(`service-companion status ${EDITOR.serviceNumber} --discharged --reason 13`);
    await machine.follow('Revoke a document');
    await machine.follow('The audit log');
    await machine.follow('Get the records out');
    const before = await recordsAndKeys();
    await machine.stopServer();
    await machine.type('dropdb --force companion');

    const saving = ['Back up', 'The audit log', 'Get the records out'];
    const copies = (suffix = '') =>
      machine.type(`cat companion.env {companion.dump,audit.jsonl,export.csv}${suffix} | cksum`);
    const goodCopies = await copies();
    for (const heading of [...saving, 'A leaked or lost SECRET_KEY']) {
      await expect(machine.follow(heading)).rejects.toThrow('does not exist');
    }
    await expect(machine.follow('Write the settings')).rejects.toThrow('cannot overwrite');
    expect(await copies()).toBe(goodCopies);

    await machine.type('dropuser companion');
    await machine.follow('Create the role');
    expect(await machine.follow('Restore')).toContain('Not reapplied: 0.');
    expect(await recordsAndKeys()).toBe(before);
    for (const heading of saving) await machine.follow(heading);
    expect(await copies('.~1~')).toBe(goodCopies);
    url = await machine.startServer();

    expect(await verify(defenderId)).toMatchObject({
      verdict: 'valid',
      holder: { photoUrl: expect.any(String) },
    });
    expect(await verify(unknownToTheDump)).toMatchObject({
      verdict: 'expired',
      reason: 'passExpired',
    });
    expect((await verify(ofDischarged)).reason).toBe('withdrawn');
    expect((await verify(document)).reason).toBe('withdrawn');
    expect((await member.via(url).get('/me')).status).toBe(401);
    const again = await signIn(MEMBER);
    expect((await again.get(`/reports/${id}`)).body).toEqual(report);
    expect((await verify(await again.fetchPass('defenderId'))).verdict).toBe('valid');
  });
});
