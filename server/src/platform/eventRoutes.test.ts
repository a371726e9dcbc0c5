import { EventEmitter, once } from 'node:events';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { filing } from '../reports/testing/requests';
import { startTestServer } from '../testing/testServer';
import type { LiveEvent } from './events';

const server = await startTestServer();
afterAll(server.close);

test('a sixth event stream ends the oldest of that sign-in, and no other', async () => {
  const otherPhone = await server.signIn('member@example.org');
  const member = await server.signIn('member@example.org');
  const streams = [await server.openEvents(otherPhone)];
  const oldest = await member.openEvents();
  for (let count = 0; count < 5; count++) streams.push(await member.openEvents());

  expect(await oldest.next()).toBeNull();
  await member.post('/reports', filing());
  for (const stream of streams) expect(await stream.next()).toMatchObject({ event: 'report' });
});

test('streams that have ended do not count against an older one', async () => {
  const member = await server.signIn('reviewer@example.org');
  const { id } = await server.recordOf('reviewer@example.org');
  const oldest = await server.openEvents(member);
  const news = new EventEmitter();
  const onEvent = ({ type }: LiveEvent) => news.emit(type);
  onTestFinished(server.services.events.subscribe(id, { onEvent, onGap() {} }));
  for (let count = 0; count < 5; count++) {
    (await member.openEvents()).close();
    await once(news, 'streamClosed');
  }
  await server.tell(member, { type: 'report' });
  expect(await oldest.next()).toMatchObject({ event: 'report' });
});

test('a device is not warned of its own sign-in, however late the news comes', async () => {
  const phone = await server.signIn('editor@example.org');
  const [own] = (await phone.get('/devices')).body.items;
  const stream = await server.openEvents(phone);
  const other = crypto.randomUUID();
  for (const deviceId of [own.id, other]) await server.tell(phone, { type: 'signIn', deviceId });
  expect(await stream.next()).toEqual({ event: 'signIn', data: { deviceId: other } });
});
