import { ROLES } from '@companion/core/api/account';
import { errorReply } from '@companion/core/api/common';
import type { InjectOptions } from 'fastify';
import { afterAll, describe, expect, it } from 'vitest';
import { buildApp } from './app';
import { authSamples, newPerson } from './auth/testing/samples';
import { benefitsSamples } from './benefits/testing/samples';
import { documentsSamples } from './documents/testing/samples';
import { editingSamples } from './editing/testing/samples';
import { peopleSamples } from './people/testing/samples';
import type { Access } from './platform/api';
import { costlyWorkIn, unboundedTextsIn } from './platform/testing/longText';
import type { Sample, Samples, Staff } from './platform/testing/sample';
import { mediaSamples } from './platform/testing/samples';
import {
  BAD_URL_VALUES,
  BROKEN_BODIES,
  FORGED_CURSORS,
  spoil,
  spoilingsOf,
} from './platform/testing/spoil';
import { reportsSamples } from './reports/testing/samples';
import { surveysSamples } from './surveys/testing/samples';
import { syncSamples } from './sync/testing/samples';
import type { Member } from './testing/client';
import { startTestServer } from './testing/testServer';
import { trainingSamples } from './training/testing/samples';

interface Described {
  'x-access': Access;
  tags: string[];
  parameters?: { in: 'path' | 'query'; name: string; schema: object }[];
  requestBody?: object;
}

const OVER_EVERY_LIMIT = Buffer.alloc(16 * 1024 * 1024, ' ');
const LONGEST_REFUSAL = 1000;
const SLOW = { timeout: 600_000 };

const settings = { REQUESTS_PER_MINUTE: '1000000' };
const server = await startTestServer({ seed: 'demo', demo: true, settings });
// Requests are injected: over a socket, the refusal of a large body races with sending it.
const app = await buildApp(server.services, true);
afterAll(async () => {
  await app.close();
  await server.close();
});

const staff: Staff = {
  member: await server.signIn('member@example.org'),
  reviewer: await server.signIn('reviewer@example.org'),
  editor: await server.signIn('editor@example.org'),
};
const signedOut = await server.signIn('editor@example.org');
await signedOut.post('/auth/sign-out');
async function suspendedLike(email: string) {
  const person = await newPerson(server, email);
  await server.run(
    'status',
    person.serviceNumber,
    '--document',
    'suspended',
    '--reason',
    'Order 1',
  );
  return server.signIn(person.email);
}
const suspended = {
  reviewer: await suspendedLike('reviewer@example.org'),
  editor: await suspendedLike('editor@example.org'),
};
const otherUnitsReviewer = await server.signIn('reviewer3@example.org');
const member = await server.recordOf('member@example.org');
const samples: Samples = Object.assign(
  {},
  ...[
    authSamples,
    documentsSamples,
    syncSamples,
    reportsSamples,
    peopleSamples,
    trainingSamples,
    surveysSamples,
    benefitsSamples,
    editingSamples,
    mediaSamples,
  ].map((samplesOf) => samplesOf(server, staff)),
);

const paths: Record<string, Record<string, Described>> = (await server.guest.get('/docs/json')).body
  .paths;
const operations = Object.entries(paths).flatMap(([url, methods]) =>
  Object.entries(methods).map(([verb, { parameters = [], ...described }]) => {
    const method = verb.toUpperCase() as InjectOptions['method'];
    const name = `${method} ${url.replace('/api', '')}`;
    return { ...described, name, method, url, parameters, access: described['x-access'] };
  }),
);
type Operation = (typeof operations)[number];

/** Sends the sample as a caller who may send it, unless `headers` say otherwise. */
async function send(operation: Operation, sample: Sample, headers: InjectOptions['headers'] = {}) {
  const { params = {}, query = {}, body } = sample;
  const role = sample.as ?? operation.access;
  const path = operation.url.replace(/{(\w+)}/g, (_, name) => params[name] ?? crypto.randomUUID());
  const search = Object.entries(query).map((pair) => pair.join('='));
  const isRaw = Buffer.isBuffer(body);
  const reply = await app.inject({
    method: operation.method,
    url: `${path}?${search.join('&')}`,
    headers: {
      ...(role !== 'public' && { authorization: staff[role].authorization }),
      ...(body !== undefined && { 'content-type': isRaw ? 'image/png' : 'application/json' }),
      ...headers,
    },
    payload: isRaw ? body : JSON.stringify(body),
    // The event stream never ends.
    payloadAsStream: true,
  });
  const status = reply.statusCode;
  if (reply.headers['content-type'] === 'text/event-stream') {
    reply.stream().resume();
    return { status, text: '' };
  }
  const text = Buffer.concat(await reply.stream().toArray()).toString();
  return { status, text, code: status < 400 ? undefined : errorReply.parse(JSON.parse(text)).code };
}

it('opens to the public only what is meant for it', () => {
  const open = operations.filter(({ access }) => access === 'public').map(({ name }) => name);
  expect(open.sort()).toEqual([
    'GET /demo/mailbox',
    'GET /demo/people',
    'GET /health',
    'GET /health/ready',
    'GET /media/{id}',
    'GET /photos/{link}',
    'GET /trust',
    'GET /trust/pages',
    'POST /auth/code',
    'POST /auth/refresh',
    'POST /auth/sign-out',
    'POST /auth/verify',
    'POST /demo/samples',
    'POST /qr-verify',
    'POST /sync',
  ]);
  const editing = operations.filter(({ url }) => url.startsWith('/api/editor/'));
  expect(new Set(editing.map(({ access }) => access))).toEqual(new Set(['editor']));
});

it('has a sample for every operation that takes a body, and none for any other name', () => {
  const withBody = operations.filter(({ requestBody }) => requestBody).map(({ name }) => name);
  expect(Object.keys(samples)).toEqual(expect.arrayContaining(withBody));
  expect(operations.map(({ name }) => name)).toEqual(expect.arrayContaining(Object.keys(samples)));
});

describe.each(operations)('$name', (operation) => {
  const { name, access, method, parameters, requestBody, tags } = operation;
  const makers = samples[name] ?? [async (): Promise<Sample> => ({})];

  if (access === 'public') {
    it('answers with no sign-in', async () => {
      const { status } = await send(operation, await makers[0]());
      // The test's clock is not the database's.
      expect(name === 'GET /health/ready' ? [200, 503] : [200, 204, 400, 404]).toContain(status);
    });
  } else {
    it(`admits the ${access} role and nobody beneath it`, async () => {
      const sample = await makers[0]();
      const refreshToken = `Bearer ${staff.editor.tokens.refreshToken}`;
      for (const authorization of ['', 'Bearer a.b.c', refreshToken, signedOut.authorization]) {
        expect((await send(operation, sample, { authorization })).status).toBe(401);
      }
      for (const role of ROLES) {
        const reply = await send(operation, { ...sample, as: role });
        if (access === 'member' || access === role) {
          expect(['forbidden', 'signInRequired'], role).not.toContain(reply.code);
          expect(reply.status, role).toBeLessThan(500);
        } else {
          expect(reply, role).toMatchObject({ status: 403, code: 'forbidden' });
        }
      }
    });

    it('gives no powers to the suspended, and a reviewer none over another unit', async () => {
      for (const makeSample of makers) {
        const sample = await makeSample();
        const role = sample.as ?? access;
        const sendAs = ({ authorization }: Member) => send(operation, sample, { authorization });
        if (role === 'member') {
          const { code } = await sendAs(suspended.reviewer);
          expect(['forbidden', 'signInRequired'], 'still a member').not.toContain(code);
        } else {
          const { status } = await sendAs(suspended[role]);
          expect(access === role ? [403] : [403, 404]).toContain(status);
        }
        if (role === 'reviewer') {
          const { status, text } = await sendAs(otherUnitsReviewer);
          expect(status).toBe(sample.params ? 404 : 200);
          for (const sign of [member.id, member.serviceNumber]) expect(text).not.toContain(sign);
        }
      }
    });
  }

  if (!requestBody && parameters.length === 0) return;

  it('limits the length of every text', () => {
    const inUrl = Object.fromEntries(parameters.map(({ name: key, schema }) => [key, schema]));
    expect(unboundedTextsIn({ inUrl, requestBody })).toEqual([]);
  });

  it.each(makers)('fails on no spoilt request (sample %#)', SLOW, async (makeSample) => {
    const lists = operations.filter(
      (other) => other.method === 'GET' && !other.url.includes('{') && other.tags[0] === tags[0],
    );
    const failures: string[] = [];
    let sample = await makeSample();

    async function attempt(what: unknown, change: Sample, headers?: InjectOptions['headers']) {
      const [{ status, text }, costly] = await costlyWorkIn(() =>
        send(operation, { ...sample, ...change }, headers),
      );
      const label = JSON.stringify(what).slice(0, 120);
      if (status >= 500) failures.push(label);
      if (status >= 400 && text.length > LONGEST_REFUSAL) failures.push(`echoes ${label}`);
      failures.push(...costly.map((work) => `${work} of ${label}`));
      if (status >= 400 || method === 'GET') return status;
      // What was taken must not break the lists that show it.
      for (const list of lists) {
        if ((await send(list, {})).status >= 500) failures.push(`${list.name} after ${label}`);
      }
      sample = await makeSample();
      return status;
    }

    if (samples[name]) expect(await attempt('the sample itself', {})).toBeLessThan(300);

    for (const { in: place, name: key } of parameters) {
      const part = place === 'path' ? 'params' : 'query';
      const values = [...BAD_URL_VALUES, `1&${key}=2`, ...(key === 'cursor' ? FORGED_CURSORS : [])];
      for (const value of values) {
        await attempt({ [key]: value }, { [part]: { ...sample[part], [key]: value } });
      }
    }

    if (requestBody) {
      for (const spoiling of spoilingsOf(Buffer.isBuffer(sample.body) ? null : sample.body)) {
        await attempt(spoiling, { body: spoil(sample.body, spoiling) });
      }
      for (const [type, payload] of BROKEN_BODIES) {
        await attempt([type, payload], { body: Buffer.from(payload) }, { 'content-type': type });
      }
      const asJson = { 'content-type': 'application/json' };
      expect(await attempt('oversized', { body: OVER_EVERY_LIMIT }, asJson)).toBe(413);
    }
    expect(failures).toEqual([]);
  });
});
