import { setTimeout as pause } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import type { Report } from '@companion/core/api/reports';
import { isDecision, moverInto, type ReportStatus } from '@companion/core/reports/transitions';
import type { Member } from '../../testing/client';
import { startCluster } from '../../testing/postgres';
import { startFleet, type Fleet } from './fleet';
import { startRelay } from './relay';
import { filing } from './requests';

const WRITERS = 8;
const WRITES_BETWEEN_BLOWS = 25;
const RECOVERY_LIMIT_MS = 90_000;
const AFTER_FILING = ['inReview', 'returned', 'submitted', 'inReview', 'approved'] as const;

/** Phones that take reports through their whole life, retrying each write as the app does. */
class Traffic {
  /** By report, the statuses that a server acknowledged. */
  readonly acknowledged = new Map<string, ReportStatus[]>();
  readonly faults: string[] = [];
  readonly servedBy = [0, 0];
  retries = 0;
  stopping = false;
  abandoned = false;
  private turn = 0;

  constructor(private readonly urls: string[]) {}

  async live(author: Member, reviewer: Member) {
    while (!this.stopping) {
      let report = await this.write(author, '/reports', filing());
      for (const to of AFTER_FILING) {
        const actor = moverInto(to) === 'author' ? author : reviewer;
        const request = { to, version: report.version, comment: 'Коментар' };
        report = await this.write(actor, `/reports/${report.id}/transition`, request);
      }
    }
  }

  private async write(actor: Member, path: string, body: object): Promise<Report> {
    while (!this.abandoned) {
      const server = this.turn++ % this.urls.length;
      const reply = await actor
        .via(this.urls[server])
        .post(path, body)
        .catch(() => null);
      if (!reply || reply.status >= 500) {
        this.retries += 1;
        await pause(50);
        continue;
      }
      if (reply.status >= 300) throw new Error(`A write was refused: ${reply.body.code}`);
      const report: Report = reply.body;
      if (report.events.at(-1)?.toStatus !== report.status) {
        this.faults.push(`A reply's timeline disagrees with its status in ${report.id}`);
      }
      this.acknowledged.set(report.id, [
        ...(this.acknowledged.get(report.id) ?? []),
        report.status,
      ]);
      this.servedBy[server] += 1;
      return report;
    }
    throw new Error('The run was abandoned');
  }

  async untilServed(server: number) {
    const target = this.servedBy[server] + WRITES_BETWEEN_BLOWS;
    const deadline = Date.now() + RECOVERY_LIMIT_MS;
    while (this.servedBy[server] < target) {
      if (Date.now() > deadline) throw new Error(`Server ${server} did not recover`);
      await pause(5);
    }
  }
}

/** Compares what is stored with what was acknowledged. */
async function faultsIn(fleet: Fleet, acknowledged: Map<string, ReportStatus[]>, pushed: string[]) {
  const stored = await fleet.query(`
    select id, status, version,
      array(select to_status from report_events where report_id = reports.id order by id) as timeline,
      (select count(*)::int from audit_log where details ->> 'reportId' = reports.id::text) as audited
    from reports where user_id in (select user_id from sessions)`);
  const byId = new Map(stored.map(({ id, ...state }) => [id, state]));
  const faults = [...new Set([...byId.keys(), ...acknowledged.keys()])].flatMap((id) => {
    const timeline = acknowledged.get(id) ?? [];
    const audited = timeline.filter(isDecision).length;
    const expected = { status: timeline.at(-1), version: timeline.length, timeline, audited };
    const found = byId.get(id);
    return isDeepStrictEqual(found, expected) ? [] : [JSON.stringify({ id, expected, found })];
  });

  const writes = [...acknowledged.values()].flat().length;
  const pushes = new Set(pushed).size;
  return pushes === writes ? faults : [...faults, `${pushes} pushes for ${writes} writes`];
}

/**
 * In each round, kills one of two server processes and crashes PostgreSQL amid report writes. The
 * other process is left alone, and must serve writes again before the killed one is started.
 */
export async function runChaos(rounds: number) {
  const [cluster, relay] = [await startCluster(), await startRelay()];
  let fleet: Fleet | undefined;
  let traffic: Traffic | undefined;
  try {
    fleet = await startFleet(cluster.url, 2, { PUSH_RELAY_URL: relay.url });
    const [authors, reviewers] = [await fleet.enlist(WRITERS), await fleet.enlist(2, 'reviewer')];
    const phones = (traffic = new Traffic(fleet.urls));
    const writing = Promise.all(authors.map((author, n) => phones.live(author, reviewers[n % 2])));

    for (let round = 0; round < rounds; round++) {
      const victim = round % 2;
      await Promise.race([writing, phones.untilServed(victim)]);
      await Promise.all([fleet.kill(victim), cluster.restart('immediate')]);
      await Promise.race([writing, phones.untilServed(1 - victim)]);
      await fleet.revive(victim);
    }
    phones.stopping = true;
    await writing;
    await fleet.stop();

    const unsent = await fleet.query(`select push_outbox.id from push_outbox
      join reports on reports.id = report_id where user_id in (select user_id from sessions)`);
    const pushed = [...relay.received, ...unsent].map(({ id }) => id);
    return {
      writes: phones.servedBy[0] + phones.servedBy[1],
      retries: phones.retries,
      faults: [...phones.faults, ...(await faultsIn(fleet, phones.acknowledged, pushed))],
    };
  } finally {
    if (traffic) traffic.abandoned = true;
    await fleet?.stop();
    relay.close();
    await cluster.stop();
  }
}
