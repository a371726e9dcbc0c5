import type { Report } from '@companion/core/api/reports';
import { REPORT_TYPES, type ReportType } from '@companion/core/reports/transitions';
import { sql } from 'drizzle-orm';
import type { FeatureSamples } from '../../platform/testing/sample';
import { reportEvents } from '../tables';
import { accepted, decide, filing, move, ORDER } from './requests';

const OPTIONAL_FIELDS: Record<ReportType, object> = {
  contract: { startDate: '2027-02-01', note: 'Примітка' },
  returnAfterLeave: { wishedUnitCode: 'А0002' },
  corpsTransfer: { note: 'Примітка' },
};

export const reportsSamples: FeatureSamples = (server, { member, reviewer }) => {
  /** A member may have one open report of a type, so this first ends the last sample's. */
  async function newFiling(type: ReportType, submit: boolean) {
    for (const report of (await member.get('/reports')).body.items as Report[]) {
      if (report.status === 'draft') await member.delete(`/reports/${report.id}`);
      if (report.status === 'submitted') await move(member, report, 'withdrawn');
      if (report.status === 'inReview') await move(reviewer, report, 'approved');
    }
    // The samples are far more than one day's submissions.
    await server.db.update(reportEvents).set({ at: sql`${reportEvents.at} - interval '1 day'` });
    server.clock.advance(1);
    return filing(type, OPTIONAL_FIELDS[type], submit);
  }
  const file = async (submit: boolean) =>
    accepted(member.post('/reports', await newFiling('contract', submit)));

  return {
    'GET /reports': [async () => ({}), async () => ({ as: 'reviewer', query: { scope: 'unit' } })],
    'POST /reports': REPORT_TYPES.map((type) => async () => ({
      body: await newFiling(type, true),
    })),
    'GET /reports/export': [
      async () => ({ as: 'reviewer', query: { status: 'all', type: 'contract', q: 'Коваленко' } }),
    ],
    'POST /reports/{id}/order': [
      async () => {
        const { id, version } = await decide(reviewer, await file(true), 'approved');
        return { as: 'reviewer', params: { id }, body: { version, ...ORDER } };
      },
    ],
    'POST /reports/{id}/transition': [
      async () => {
        const { id, version, payload } = await file(false);
        return { params: { id }, body: { to: 'submitted', version, payload } };
      },
      async () => {
        const { id, version } = await accepted(move(reviewer, await file(true), 'inReview'));
        return { as: 'reviewer', params: { id }, body: { to: 'rejected', version, comment: 'Ні' } };
      },
    ],
  };
};
