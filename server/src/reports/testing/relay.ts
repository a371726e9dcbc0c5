import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

type Answer = number | 'hang up';
type Message = { id: string };

/** A push relay on loopback that keeps what it is sent, and answers as the test says. */
export async function startRelay() {
  const relay = { received: [] as Message[], answer: 204 as Answer };
  const server = createServer(async (request, response) => {
    relay.received.push((await json(request)) as Message);
    if (relay.answer === 'hang up') request.socket.destroy();
    else response.writeHead(relay.answer, { location: '/elsewhere' }).end();
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}/push`;
  return Object.assign(relay, { url, close: () => server.close() });
}
