import { cursorQuery, idParams, pageOf } from '@companion/core/api/common';
import {
  changeReply,
  changeRequest,
  declineRequest,
  peopleQuery,
  person,
  personItem,
  proposal,
  uploadedPhoto,
} from '@companion/core/api/people';
import { PEOPLE_STOPPED_PER_HOUR } from '@companion/core/people/statusChange';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Api } from '../platform/api';
import type { Services } from '../platform/services';
import { confirmChange, declineChange } from './decide';
import { createPeopleList } from './list';
import { openPerson } from './person';
import { listAwaiting } from './proposals';
import { proposeChange, type Outcome } from './propose';
import { uploadPhoto } from './uploads';

const tags = ['People'];
const config = { access: 'reviewer' } as const;
const MAX_PHOTO_BYTES = 15 * 1024 * 1024;

/** The log names nobody: the audit entry with this `changeId` does. */
function warnOperator({ log, caller }: FastifyRequest, outcome: Outcome): Outcome {
  const about = { changeId: outcome.id, state: outcome.state, reviewerId: caller.userId };
  if (outcome.pastHourlyLimit) {
    log.warn(about, `A reviewer tried to stop over ${PEOPLE_STOPPED_PER_HOUR} people in an hour`);
  }
  if (outcome.stopsReviewer) log.warn(about, 'A reviewer put a stop on another reviewer');
  return outcome;
}

export function peopleRoutes(api: Api, services: Services): void {
  const { db } = services;
  const listPeople = createPeopleList(services);

  api.get(
    '/people',
    {
      config,
      schema: {
        summary: 'The people of the caller’s unit, by name',
        tags,
        querystring: peopleQuery,
        response: { 200: pageOf(personItem) },
      },
    },
    ({ caller, query }) => listPeople(caller.unitId, query),
  );

  api.get(
    '/people/:id',
    {
      config,
      schema: {
        summary: 'A person’s record, devices, reports and history; each opening is audited',
        tags,
        params: idParams,
        response: { 200: person },
      },
    },
    ({ caller, params }) => openPerson(services, caller, params.id),
  );

  api.post(
    '/people/:id/photos',
    {
      config,
      bodyLimit: MAX_PHOTO_BYTES,
      schema: {
        summary: 'Upload a photo to propose: the body is the image itself, of up to 15 MB',
        tags,
        params: idParams,
        body: z.instanceof(Buffer),
        response: { 201: uploadedPhoto },
      },
    },
    async ({ caller, params, body }, reply) =>
      reply.code(201).send(await uploadPhoto(api, db, caller, params.id, body)),
  );

  api.post(
    '/people/:id/changes',
    {
      config,
      schema: {
        summary: 'Stop a person at once, or propose any other change; safe to repeat',
        tags,
        params: idParams,
        body: changeRequest,
        response: { 200: changeReply },
      },
    },
    async (request) => {
      const { caller, params, body } = request;
      return warnOperator(request, await proposeChange(services, caller, params.id, body));
    },
  );

  api.get(
    '/people/changes',
    {
      config,
      schema: {
        summary: 'The unit’s proposals that wait for a second reviewer, oldest first',
        tags,
        querystring: cursorQuery,
        response: { 200: pageOf(proposal) },
      },
    },
    ({ caller, query }) => listAwaiting(db, caller, query.cursor),
  );

  api.post(
    '/people/changes/:id/confirm',
    {
      config,
      schema: {
        summary: 'Confirm another reviewer’s proposal; safe to repeat',
        tags,
        params: idParams,
        response: { 200: changeReply },
      },
    },
    async (request) =>
      warnOperator(request, await confirmChange(services, request.caller, request.params.id)),
  );

  api.post(
    '/people/changes/:id/decline',
    {
      config,
      schema: {
        summary: 'Decline a proposal, or withdraw one’s own; safe to repeat',
        tags,
        params: idParams,
        body: declineRequest,
        response: { 200: changeReply },
      },
    },
    ({ caller, params, body }) => declineChange(services, caller, params.id, body.reason),
  );
}
