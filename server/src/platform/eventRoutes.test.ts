import { expect, onTestFinished, test } from 'vitest';
import { filing } from '../reports/testing/requests';
import { startTestServer } from '../testing/testServer';

test('a sixth event stream ends the oldest of that sign-in, and no other', async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const otherPhone = await server.signIn('member@example.org');
  const member = await server.signIn('member@example.org');
  const streams = [await otherPhone.openEvents()];
  const oldest = await member.openEvents();
  for (let count = 0; count < 5; count++) streams.push(await member.openEvents());

  expect(await oldest.next()).toBeNull();
  await member.post('/reports', filing());
  for (const stream of streams) expect(await stream.next()).toMatchObject({ event: 'report' });
});
