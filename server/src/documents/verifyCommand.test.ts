import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { vectors } from '@companion/core/pass/testing/example';
import { typedByScanner } from '@companion/core/pass/testing/handScanner';
import { afterAll, describe, expect, it } from 'vitest';
import { runCli, spawnCli } from '../testing/processes';

const { code, passId } = vectors.example;
const AT = '2027-01-06T09:00:30.000Z';
const LIST = JSON.stringify(vectors.trust);

const folder = mkdtempSync(join(tmpdir(), 'verify-'));
afterAll(() => rmSync(folder, { recursive: true }));

function saved(name: string, content: string | Buffer): string {
  writeFileSync(join(folder, name), content);
  return join(folder, name);
}

async function run(args: string[], input = '') {
  const { code: status, stdout: out, stderr: err } = await runCli(['verify', ...args], {}, input);
  const replies = out
    .split('\n')
    .filter(Boolean)
    .map((line) => JSON.parse(line));
  return { status, err, replies, outcomes: replies.map((reply) => reply.reason ?? reply.verdict) };
}

describe('service-companion verify', { timeout: 120_000 }, () => {
  const trust = ['--trust', saved('trust.json', LIST)];

  it('prints the reply, and exits 0 only for a valid code', async () => {
    const holder = { ...vectors.cases[0]!.holder, photoUrl: null };
    expect(await run([...trust, '--at', AT, code])).toMatchObject({
      status: 0,
      replies: [{ verdict: 'valid', reason: null, holder }],
    });
    expect(await run([...trust, '--at', '2027-01-06T11:03:30+02:00', code])).toMatchObject({
      status: 1,
      outcomes: ['staleCode'],
    });
  });

  it("judges a hand scanner's lines in order, however they end", async () => {
    const cases = vectors.cases.filter(({ at }) => at === AT);
    const endings = ['\r\n', '\r', '\n', '\r\n\r\n \t\n'];
    const lines = cases.map((each, index) => each.code + endings[index % endings.length]);
    const padded = code + ' '.repeat(200_000);
    const input = `\uFEFF${lines.join('')}${padded}\n${padded}0\n${code}`;
    expect(await run([...trust, '--at', AT], input)).toMatchObject({
      status: 0,
      outcomes: [...cases.map((each) => each.reason ?? 'valid'), 'valid', 'malformed', 'valid'],
    });
  });

  it('undoes Caps Lock, the keyboard layout and what the scanner adds', async () => {
    const input = [
      typedByScanner(code, { capsLock: true, suffix: '\n' }),
      typedByScanner(code, { layout: 'russian', prefix: 'QR-Code:', suffix: '\x03\r' }),
      typedByScanner(code, { layout: 'ukrainian', capsLock: true, prefix: '\x02]Q1' }),
      '\r\x03',
    ].join('');
    const { outcomes } = await run([...trust, '--at', AT], input);
    expect(outcomes).toEqual(['valid', 'valid', 'valid']);
  });

  it.each(['utf8', 'utf16le'] as const)(
    'reads a list that Windows saved as %s',
    async (encoding) => {
      const file = saved(encoding, Buffer.from(`\uFEFF${LIST}\r\n`, encoding));
      expect((await run(['--trust', file, '--at', AT, code])).outcomes).toEqual(['valid']);
    },
  );

  it.each([
    ['a missing list', ['--trust', join(folder, 'absent')], 'absent'],
    ["a portal's page", ['--trust', saved('portal', '<html>')], 'Cannot use the trust list'],
    ['a bad time', [...trust, '--at', 'yesterday'], 'ISO 8601'],
  ])('gives no verdict with %s', async (_, args, cause) => {
    const { status, replies, err } = await run([...args, code]);
    expect({ status, replies }).toEqual({ status: 1, replies: [] });
    expect(err).toContain(cause);
  });

  it('answers each scan at once, and follows the list as it is replaced', async () => {
    const { child, ended } = spawnCli(['verify', '--trust', saved('gate', LIST), '--at', AT], {});
    const replies = createInterface(child.stdout)[Symbol.asyncIterator]();
    const scan = async () => {
      child.stdin.write(`${code}\r`);
      return JSON.parse((await replies.next()).value).reason;
    };

    expect(await scan()).toBeNull();
    saved('gate', JSON.stringify({ ...vectors.trust, withdrawn: passId }));
    expect(await scan()).toBe('withdrawn');
    saved('gate', LIST.slice(0, 50));
    expect(await scan()).toBe('withdrawn');
    child.stdin.end();
    expect((await ended).stderr).toContain('The previous list stays in use');
  });
});
