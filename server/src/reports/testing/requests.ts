import { randomUUID } from 'node:crypto';
import type { Report } from '@companion/core/api/reports';
import type { ReportType } from '@companion/core/reports/transitions';
import type { Member, Reply } from '../../testing/client';

const PHONE = '+380671234567';

export const PAYLOADS = {
  contract: { termId: 'combat-24', termVersion: 1, phone: PHONE, consent: true },
  returnAfterLeave: { leftOn: '2025-11-02', reason: 'Хворіла мати', phone: PHONE },
  corpsTransfer: { targetUnitCode: 'А0002', phone: PHONE },
};

export const ORDER = {
  number: '45-РС',
  date: '2027-01-06',
  start: '2027-02-16',
  end: '2029-02-16',
};

/** The body of a `POST /reports` that the sample member may submit, but for `change`. */
export function filing(type: ReportType = 'contract', change: object = {}, submit = true) {
  return { id: randomUUID(), type, payload: { ...PAYLOADS[type], ...change }, submit };
}

export function move(actor: Member, { id, version }: Report, to: string, more: object = {}) {
  return actor.post(`/reports/${id}/transition`, { to, version, ...more });
}

export function recordOrder(reviewer: Member, { id, version }: Report, change: object = {}) {
  return reviewer.post(`/reports/${id}/order`, { version, ...ORDER, ...change });
}

/** The report in a reply that had to succeed. */
export async function accepted(reply: Promise<Reply>): Promise<Report> {
  const { status, body } = await reply;
  if (status >= 300) throw new Error(`Refused with ${status}: ${JSON.stringify(body)}`);
  return body;
}

export function submit(author: Member, type?: ReportType, change?: object) {
  return accepted(author.post('/reports', filing(type, change)));
}

/** Opens a submitted report and decides it. */
export async function decide(reviewer: Member, report: Report, to: string, comment = 'Уточніть') {
  const opened = await accepted(move(reviewer, report, 'inReview'));
  return accepted(move(reviewer, opened, to, { comment }));
}

/** A reply in brief: `200`, or `409 staleVersion`. */
export async function outcome(reply: Reply | Promise<Reply>) {
  const { status, body } = await reply;
  return status < 400 ? `${status}` : `${status} ${body.code}`;
}

export const statusesOf = ({ events }: Report) => events.map((event) => event.toStatus);
