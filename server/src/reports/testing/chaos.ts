import { setTimeout as pause } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import type { Report } from '@companion/core/api/reports';
import { plusDays } from '@companion/core/reports/calendar';
import { SUBMISSIONS_A_DAY } from '@companion/core/reports/refusals';
import { isDecision, moverInto } from '@companion/core/reports/transitions';
import type { Member } from '../../testing/client';
import { startCluster } from '../../testing/postgres';
import { startFleet, type Fleet } from './fleet';
import { startRelay } from './relay';
import { filing, ORDER } from './requests';

const WRITERS = 8;
const WRITES_BETWEEN_BLOWS = 25;
const RECOVERY_LIMIT_MS = 90_000;
const AFTER_FILING = ['inReview', 'returned', 'submitted', 'inReview', 'approved'] as const;
/** Each report is submitted twice. */
const REPORTS_AN_AUTHOR = SUBMISSIONS_A_DAY / 2;
const AUTHORS_A_ROUND = 100;

/** Phones that take reports through their whole life, retrying each write as the app does. */
class Traffic {
  /** By report, each reply with which a server acknowledged a write. */
  readonly acknowledged = new Map<string, Report[]>();
  readonly faults: string[] = [];
  readonly servedBy = [0, 0];
  retries = 0;
  stopping = false;
  abandoned = false;
  private turn = 0;

  constructor(private readonly urls: string[]) {}

  /** Takes one author after another, since each may submit only so much in a day. */
  async live(authors: Member[], reviewer: Member) {
    while (!this.stopping) {
      const author = authors.pop();
      if (!author) throw new Error('The run needs more authors');
      for (let count = 0; count < REPORTS_AN_AUTHOR && !this.stopping; count++) {
        await this.seeThrough(author, reviewer, plusDays(ORDER.start, count));
      }
    }
  }

  private async seeThrough(author: Member, reviewer: Member, start: string) {
    let report = await this.write(author, '/reports', filing());
    for (const to of AFTER_FILING) {
      const actor = moverInto(to) === 'author' ? author : reviewer;
      const request = { to, version: report.version, comment: 'Коментар' };
      report = await this.write(actor, `/reports/${report.id}/transition`, request);
    }
    // The order, and then its correction.
    for (const days of [100, 730]) {
      const request = { ...ORDER, version: report.version, start, end: plusDays(start, days) };
      report = await this.write(reviewer, `/reports/${report.id}/order`, request);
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
      this.acknowledged.set(report.id, [...(this.acknowledged.get(report.id) ?? []), report]);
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

/** What must be stored of a report after those replies. */
function storedAfter(replies: Report[]) {
  const timeline = replies.map(({ status }) => status);
  return {
    status: timeline.at(-1),
    version: timeline.length,
    numbers: [...new Set(replies.map(({ registerNumber }) => registerNumber))],
    order: replies.at(-1)?.order,
    timeline,
    orders: replies.map(({ order }) => order),
    // An order leaves the status at `approved`, and is audited like the decision.
    audited: timeline.filter(isDecision).length,
  };
}

/** Each register must run from 1 to its last number, with no gap and no number used twice. */
function brokenRegisters(fleet: Fleet) {
  return fleet.query(`
    select code, year, last_number from report_registers join units on units.id = unit_id
    where array(select generate_series(1, last_number)) <> array(
      select split_part(register_number, '-', 3)::int from reports
      where register_number like concat_ws('-', code, year, '%') order by 1)`);
}

function recordsOutOfStep(fleet: Fleet) {
  return fleet.query(`
    select id, contract_end::text from users
    where id in (select user_id from sessions) and contract_end::text is distinct from (
      select contract_order ->> 'end' from reports where user_id = users.id
      order by contract_order ->> 'start' desc nulls last limit 1)`);
}

/** Compares what is stored with what was acknowledged. */
async function faultsIn(fleet: Fleet, acknowledged: Map<string, Report[]>, pushed: string[]) {
  const ofEvents = 'from report_events where report_id = reports.id order by id';
  const stored = await fleet.query(`
    select id, status, version, array[register_number] as numbers, contract_order as "order",
      array(select to_status ${ofEvents}) as timeline,
      array(select contract_order ${ofEvents}) as orders,
      (select count(*)::int from audit_log where details ->> 'reportId' = reports.id::text) as audited
    from reports where user_id in (select user_id from sessions)`);
  const byId = new Map(stored.map(({ id, ...state }) => [id, state]));
  const differing = [...new Set([...byId.keys(), ...acknowledged.keys()])]
    .map((id) => ({ id, expected: storedAfter(acknowledged.get(id) ?? []), found: byId.get(id) }))
    .filter(({ expected, found }) => !isDeepStrictEqual(found, expected));
  const faults = [
    ...differing,
    ...(await brokenRegisters(fleet)),
    ...(await recordsOutOfStep(fleet)),
  ].map((fault) => JSON.stringify(fault));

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
    const [authors, reviewers] = [
      await fleet.enlist(rounds * AUTHORS_A_ROUND),
      await fleet.enlist(2, 'reviewer'),
    ];
    const phones = (traffic = new Traffic(fleet.urls));
    const writing = Promise.all(
      Array.from({ length: WRITERS }, (_, n) => phones.live(authors, reviewers[n % 2])),
    );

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
