import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/** Stands before a test's database. Frozen, it takes connections but passes nothing on. */
export async function startDatabaseRelay(databaseUrl: string) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  let frozen = false;
  function pass(from: Socket, to: Socket): void {
    sockets.add(from);
    from
      .on('data', (bytes) => to.write(bytes))
      .on('error', () => {})
      .on('close', () => to.end());
    if (frozen) from.pause();
  }
  const server = createServer({ noDelay: true }, (client) => {
    const database = connect({ host: hostname, port: Number(port || 5432), noDelay: true });
    pass(client, database);
    pass(database, client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    url: Object.assign(new URL(databaseUrl), { host }).href,
    setFrozen(isFrozen: boolean): void {
      frozen = isFrozen;
      sockets.forEach((socket) => (frozen ? socket.pause() : socket.resume()));
    },
    close(): void {
      server.close();
      sockets.forEach((socket) => socket.destroy());
    },
  };
}
