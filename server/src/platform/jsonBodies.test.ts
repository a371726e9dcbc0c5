import fastify from 'fastify';
import { afterAll, expect, test } from 'vitest';
import { parseJsonBodies } from './jsonBodies';

const app = fastify();
parseJsonBodies(app.withTypeProvider());
app.post('/', async ({ body }) => body);
afterAll(() => app.close());

test.each(['', 'a', 'aa', 'aaa'])(
  'a long body is whole wherever it is cut: “%s…”',
  async (start) => {
    const payload = { text: start + 'ї€🇺🇦'.repeat(50_000) };
    const reply = await app.inject({ method: 'POST', url: '/', payload });
    expect(reply.json().text === payload.text).toBe(true);
  },
);
