import { cursorQuery, idParams, pageOf } from '@companion/core/api/common';
import {
  newReport,
  offeredTerm,
  orderRequest,
  queueCounts,
  queueFilter,
  queueItem,
  queueSearch,
  report,
  reportsQuery,
  reviewerAvailability,
  termsQuery,
  transitionRequest,
  unit,
  type Report,
} from '@companion/core/api/reports';
import { kyivDate, type IsoDate } from '@companion/core/time/kyiv';
import { z } from 'zod';
import { noContent, type Api, type Caller } from '../platform/api';
import { wholeList } from '../platform/paging';
import type { Services } from '../platform/services';
import { exportQueue } from './export/exportQueue';
import { deleteDraft, fileReport } from './filing';
import { recordOrder } from './orders';
import { renderPdf } from './print/pdf';
import { printoutOf } from './print/wording';
import { countQueue, listQueue } from './queue';
import { hasReviewer, listOwnReports, loadReport, readReport } from './reading';
import { explainBadBody, refuse } from './refuse';
import { termsOnOffer } from './terms';
import { transitionReport } from './transition';
import { listTransferUnits } from './units';

const tags = ['Reports'];
const config = { access: 'member' } as const;
/** Drawing a PDF takes about as long as this many other requests. */
const PDF_COST = 100;
const EXPORT_COST = 200;

export function reportsRoutes(api: Api, services: Services): void {
  const { db, clock, settings } = services;
  const today = (): IsoDate => kyivDate(clock.now());
  const read = (caller: Caller, id: string): Promise<Report> =>
    readReport(db, caller, id, clock.now());
  const costing = (cost: number) => ({ max: Math.ceil(settings.requestsPerMinute / cost) });

  api.get(
    '/contract-terms',
    {
      config,
      schema: {
        summary: 'The contract terms on offer, each judged for the caller',
        tags,
        querystring: termsQuery,
        response: { 200: pageOf(offeredTerm) },
      },
    },
    async ({ caller, query }) =>
      wholeList(await termsOnOffer(db, caller.userId, today(), query.startDate)),
  );

  api.get(
    '/units',
    {
      config,
      schema: {
        summary: 'The units that the caller may ask to transfer to',
        tags,
        querystring: cursorQuery,
        response: { 200: pageOf(unit) },
      },
    },
    ({ caller, query }) => listTransferUnits(db, caller.unitId, query.cursor),
  );

  api.get(
    '/reports',
    {
      config,
      schema: {
        summary: 'The caller’s own reports or, with scope=unit, the reviewer’s queue',
        tags,
        querystring: reportsQuery,
        response: { 200: z.union([pageOf(queueItem), pageOf(report)]) },
      },
    },
    ({ caller, query }) => {
      if (query.scope !== 'unit') return listOwnReports(db, caller.userId, query.cursor);
      if (caller.role !== 'reviewer') throw refuse(403, 'reviewersOnly');
      return listQueue(db, caller, query, today());
    },
  );

  api.get(
    '/reports/counts',
    {
      config: { access: 'reviewer' },
      schema: {
        summary: 'How many open reports each filter of the queue holds',
        tags,
        querystring: queueSearch,
        response: { 200: queueCounts },
      },
    },
    ({ caller, query }) => countQueue(db, caller, query, today()),
  );

  api.get(
    '/reports/export',
    {
      config: { access: 'reviewer', rateLimit: costing(EXPORT_COST) },
      schema: { summary: 'The filtered queue, whole, as CSV', tags, querystring: queueFilter },
    },
    async ({ caller, query, language, headers }, reply) => {
      // Excel splits at semicolons on a Ukrainian computer. A script names no language, and expects commas.
      const delimiter = /^uk\b/i.test(headers['accept-language'] ?? '') ? ';' : ',';
      const csv = await exportQueue(services, caller.userId, query, { language, delimiter });
      return reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', `attachment; filename="raporty-${today()}.csv"`)
        .send(csv);
    },
  );

  api.get(
    '/reports/reviewers',
    {
      config,
      schema: {
        summary: 'Whether anyone in the unit can review the caller’s reports',
        tags,
        response: { 200: reviewerAvailability },
      },
    },
    async ({ caller }) => ({ available: await hasReviewer(db, caller) }),
  );

  api.post(
    '/reports',
    {
      config,
      schemaErrorFormatter: explainBadBody,
      schema: {
        summary: 'Submit a report or save it as a draft; safe to repeat',
        tags,
        body: newReport,
        response: { 200: report, 201: report },
      },
    },
    async ({ caller, body }, reply) => {
      const isNew = await fileReport(services, caller.userId, body);
      return reply.code(isNew ? 201 : 200).send(await read(caller, body.id));
    },
  );

  api.get(
    '/reports/:id',
    {
      config,
      schema: {
        summary: 'A report with its timeline, for its author or a reviewer of its unit',
        tags,
        params: idParams,
        response: { 200: report },
      },
    },
    ({ caller, params }) => read(caller, params.id),
  );

  api.post(
    '/reports/:id/transition',
    {
      config,
      schemaErrorFormatter: explainBadBody,
      schema: {
        summary: 'Submit, withdraw, open or decide a report; safe to repeat',
        tags,
        params: idParams,
        body: transitionRequest,
        response: { 200: report },
      },
    },
    async ({ caller, params, body }) => {
      await transitionReport(services, caller.userId, params.id, body);
      return read(caller, params.id);
    },
  );

  api.post(
    '/reports/:id/order',
    {
      config: { access: 'reviewer' },
      schemaErrorFormatter: explainBadBody,
      schema: {
        summary: 'Record or mend the order of an approved contract; safe to repeat',
        tags,
        params: idParams,
        body: orderRequest,
        response: { 200: report },
      },
    },
    async ({ caller, params, body }) => {
      await recordOrder(services, caller.userId, params.id, body);
      return read(caller, params.id);
    },
  );

  api.delete(
    '/reports/:id',
    { config, schema: { summary: 'Delete a draft', tags, params: idParams, response: noContent } },
    async ({ caller, params }, reply) => {
      await deleteDraft(services, caller.userId, params.id);
      return reply.code(204).send();
    },
  );

  api.get(
    '/reports/:id/pdf',
    {
      config: { ...config, rateLimit: costing(PDF_COST) },
      schema: { summary: 'The printed report, as a PDF', tags, params: idParams },
    },
    async ({ caller, params }, reply) => {
      const printout = printoutOf(await loadReport(db, caller, params.id));
      const pdf = await api.offload(renderPdf, printout, clock.now());
      return reply
        .type('application/pdf')
        .header('content-disposition', `attachment; filename="raport-${params.id}.pdf"`)
        .send(pdf);
    },
  );
}
