import { setTimeout as sleep } from 'node:timers/promises';
import { createTransport } from 'nodemailer';
import { sharingRuns } from './batching';
import { Outage } from './errors';
import { telemetry } from './telemetry';

const MAX_CONNECTIONS = 20;
const MAX_UNSENT_LETTERS = 1000;
/** Shorter than firewalls remember a silent connection. */
const IDLE_MS = 30_000;
const TRY_LATER = 421;
const RETRY_PAUSE_MS = 500;
const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/i;
const TLS_WAIVED = /[?&](requireTLS=false|ignoreTLS=true|opportunisticTLS=true)(&|$)/;

export const MAIL_TIMES = {
  /** Less than `senderWaitsMs`, so that the sender learns of a server that is down. */
  connectMs: 8000,
  senderWaitsMs: 8500,
  giveUpMs: 120_000,
  closingMs: 5000,
};

export interface Letter {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Resolves once the letter is taken, or is still on its way after a few seconds. */
  send(letter: Letter): Promise<void>;
  /** Talks to the mail server as `send` would, and fails as it would, but sends nothing. */
  probe(): Promise<void>;
  close?(): Promise<void>;
}

type MailError = Error & { command?: string; responseCode?: number };

export function smtpMailer(url: string, from: string, times = MAIL_TIMES): Required<Mailer> {
  const { hostname, search } = new URL(url);
  const transport = createTransport({
    url,
    pool: true,
    maxConnections: MAX_CONNECTIONS,
    requireTLS: !LOOPBACK.test(hostname) && !TLS_WAIVED.test(search),
    dnsTimeout: times.connectMs,
    connectionTimeout: times.connectMs,
    greetingTimeout: times.connectMs,
    idleTimeout: IDLE_MS,
    socketTimeout: times.giveUpMs,
  });
  const verify = sharingRuns(() => transport.verify());
  const unsent = new Set<Promise<unknown>>();
  const last = { reached: 0, unreachable: 0, failure: undefined as unknown };

  /** A server that allows fewer connections than the pool opens turns the rest away for now. */
  async function persist(attempt: () => Promise<unknown>, signal: AbortSignal): Promise<void> {
    for (const giveUpAt = performance.now() + times.giveUpMs; ;) {
      try {
        await attempt();
        last.reached = performance.now();
        return;
      } catch (failure) {
        const { command, responseCode } = failure as MailError;
        if (command === 'CONN') Object.assign(last, { unreachable: performance.now(), failure });
        if (responseCode !== TRY_LATER || performance.now() > giveUpAt) throw failure;
        await sleep(RETRY_PAUSE_MS, null, { signal });
      }
    }
  }

  /** A slow letter is left to arrive, since its code must work when it does. */
  async function handOver(attempt: (signal: AbortSignal) => Promise<unknown>): Promise<void> {
    if (unsent.size >= MAX_UNSENT_LETTERS) throw new Outage('mailBusy');
    const since = performance.now();
    const recall = new AbortController();
    const sending = persist(() => attempt(recall.signal), recall.signal);
    const ended: Promise<unknown> = Promise.allSettled([sending]).then(() => unsent.delete(ended));
    unsent.add(ended);

    const isSlow = await Promise.race([sending, sleep(times.senderWaitsMs, true, { ref: false })]);
    if (!isSlow) return;
    // It is queued behind letters that have all found the server unreachable.
    if (last.unreachable > since && last.reached < since) {
      recall.abort();
      throw last.failure;
    }
    sending.catch((error) => telemetry.emit('mailFailure', error, true));
  }

  function report(error: unknown): never {
    telemetry.emit('mailFailure', error, false);
    throw error;
  }

  return {
    send: ({ to, ...letter }) =>
      handOver((signal) =>
        transport.sendMail({ from, to: { name: '', address: to }, ...letter, signal }),
      ).catch(report),
    probe: () => handOver(verify).catch(report),
    async close() {
      await Promise.race([Promise.all(unsent), sleep(times.closingMs, null, { ref: false })]);
      transport.close({ force: true });
    },
  };
}
