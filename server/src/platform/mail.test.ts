import { once } from 'node:events';
import { createServer } from 'node:http';
import { connect, type AddressInfo } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { MAIL_TIMES, smtpMailer } from './mail';
import { telemetry } from './telemetry';
import { startMailServer } from './testing/mailServer';

const letterTo = (name: string | number) => ({
  to: `${name}@example.org`,
  subject: 'Code',
  text: '1',
});

async function mailServer(options?: Parameters<typeof startMailServer>[0]) {
  const server = await startMailServer(options);
  onTestFinished(server.close);
  return server;
}

function mailerAt(url: string, times: Partial<typeof MAIL_TIMES> = {}) {
  const patient = { connectMs: 60_000, senderWaitsMs: 100_000, closingMs: 0 };
  const mailer = smtpMailer(url, 'no-reply@example.org', { ...MAIL_TIMES, ...patient, ...times });
  onTestFinished(mailer.close);
  return mailer;
}

/** Leads any host's name to a port on loopback; with no port, to silence. */
async function proxyTo(port?: number): Promise<string> {
  const proxy = createServer().on('connect', (_request, socket) => {
    socket.on('error', () => {}).write('HTTP/1.1 200 OK\r\n\r\n');
    if (port) socket.pipe(connect(port, '127.0.0.1').on('error', () => {})).pipe(socket);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void proxy.close());
  return `proxy=http://127.0.0.1:${(proxy.address() as AddressInfo).port}`;
}

test.each([
  ['mail.invalid', '', false],
  ['127.0.0.1.invalid', '', false],
  ['mail.invalid', '&ignoreTLS=false', false],
  ['127.0.0.1', '&requireTLS=true', false],
  ['mail.invalid', '&requireTLS=false', true],
  ['127.0.0.1', '', true],
  ['localhost', '', true],
])(
  'with no STARTTLS at %s%s, sending in the clear is allowed: %s',
  async (host, query, allowed) => {
    const server = await mailServer();
    const mailer = mailerAt(`smtp://user:secret@${host}:587?${await proxyTo(server.port)}${query}`);
    const outcome = await mailer.send(letterTo('a')).then(
      () => 'sent',
      ({ code }) => code,
    );
    expect([outcome, server.passwords, server.letters.size]).toEqual(
      allowed ? ['sent', ['secret'], 1] : ['ETLS', [], 0],
    );
  },
);

test.each([
  [200, 50],
  [30, 3],
])('%i letters at once pass a server that allows %i connections', async (count, maxClients) => {
  const server = await mailServer({ maxClients });
  const mailer = mailerAt(server.url);
  await Promise.all(Array.from({ length: count }, (_, at) => mailer.send(letterTo(at))));
  expect(server.letters.size).toBe(count);
  expect(server.connections).toBeLessThanOrEqual(maxClients);
});

test('a letter that is acknowledged late counts as sent, and those behind it still go', async () => {
  const gate = new EventTarget();
  const opened = once(gate, 'open');
  const server = await mailServer({ acknowledge: () => opened });
  const mailer = mailerAt(`${server.url}?maxConnections=1`, { senderWaitsMs: 50 });
  await Promise.all([mailer.send(letterTo('a')), mailer.send(letterTo('b'))]);
  expect(server.letters.has('b@example.org')).toBe(false);
  gate.dispatchEvent(new Event('open'));
  await expect.poll(() => server.letters.size, { timeout: 60_000 }).toBe(2);
});

test('a refusal that comes after the sender has stopped waiting is still told', async () => {
  const server = await mailServer({
    acknowledge: (): Promise<void> => sent.then(() => Promise.reject(new Error('No such mailbox'))),
  });
  const told = once(telemetry, 'mailFailure');
  const sent = mailerAt(server.url, { senderWaitsMs: 1 }).send(letterTo('a'));
  expect(await told).toMatchObject([{ responseCode: 450 }, true]);
});

test('a server that never greets fails the queued letters too', async () => {
  const url = `smtp://127.0.0.1:587?${await proxyTo()}&maxConnections=1`;
  const mailer = mailerAt(url, { connectMs: 100, senderWaitsMs: 1500 });
  const sends = Array.from({ length: 40 }, (_, at) => mailer.send(letterTo(at)));
  const outcomes = (await Promise.allSettled(sends)).map(({ status }) => status);
  expect(new Set(outcomes)).toEqual(new Set(['rejected']));
});
