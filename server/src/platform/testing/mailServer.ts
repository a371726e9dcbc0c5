import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

interface MailServerOptions {
  maxClients?: number;
  /** A letter is acknowledged once this resolves, and refused if it rejects. */
  acknowledge?: (to: string) => Promise<unknown>;
}

/** An SMTP server on loopback that offers no TLS, and takes any password. */
export async function startMailServer({ maxClients, acknowledge }: MailServerOptions = {}) {
  const seen = { connections: 0, passwords: [] as string[], letters: new Map<string, string>() };
  const server = new SMTPServer({
    maxClients,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    authOptional: true,
    allowInsecureAuth: true,
    closeTimeout: 1,
    onConnect(_session, done) {
      seen.connections += 1;
      done();
    },
    onAuth({ username, password = '' }, _session, done) {
      seen.passwords.push(password);
      done(null, { user: username });
    },
    async onData(stream, { envelope }, done) {
      const to = envelope.rcptTo[0].address;
      seen.letters.set(to, await text(stream));
      await Promise.resolve(acknowledge?.(to)).then(() => done(), done);
    },
  });
  // A client may hang up at any point.
  server.on('error', () => {});
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.server.address() as AddressInfo;
  return Object.assign(seen, {
    port,
    url: `smtp://127.0.0.1:${port}`,
    /** From a letter in English. */
    lastCode: async (to: string) => /code: (\d+)/.exec(seen.letters.get(to) ?? '')?.[1],
    close: () => new Promise<void>((closed) => server.close(closed)),
  });
}
