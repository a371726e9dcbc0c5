import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { seriesOf } from '@companion/core/pass/series';
import { DOCUMENT_KINDS } from '@companion/core/pass/types';
import { eq } from 'drizzle-orm';
import { describe, expect, onTestFinished, test } from 'vitest';
import { passes } from '../../documents/tables';
import { Member } from '../client';
import { hasPostgres } from '../postgres';
import { startTestServer } from '../testServer';

const dumps = readdirSync(import.meta.dirname).filter((file) => file.endsWith('.dump'));

describe.runIf(hasPostgres)('a released database', () => {
  test.each(dumps)('%s opens whole, with its sign-ins, passes and keys', async (name) => {
    const dump = join(import.meta.dirname, name);
    const saved = JSON.parse(readFileSync(dump.replace(/dump$/, 'json'), 'utf8'));
    const server = await startTestServer({ seed: 'none', dump, settings: saved.settings });
    onTestFinished(() => server.close());
    const member = new Member(server.url, saved.tokens, Buffer.from(saved.deviceSeed, 'hex'));
    const judge = async (code: string) => (await server.guest.post('/qr-verify', { code })).body;

    for (const [path, reply] of Object.entries<object>(saved.replies)) {
      expect((await member.get(path)).body, path).toMatchObject(reply);
    }
    expect(await judge(saved.codes.valid)).toMatchObject({
      verdict: 'valid',
      holder: { photoUrl: expect.any(String) },
    });
    expect((await judge(saved.codes.withdrawn)).reason).toBe('withdrawn');

    for (const kind of DOCUMENT_KINDS) {
      const claims = await member.fetchClaims(kind);
      expect(await server.db.$count(passes, eq(passes.series, Buffer.from(seriesOf(claims))))).toBe(
        1,
      );
    }

    const pass = await member.fetchPass();
    await member.post('/auth/sign-out');
    expect((await judge(await pass(server.clock.now()))).reason).toBe('withdrawn');
  });
});
