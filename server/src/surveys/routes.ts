import { cursorQuery, idParams, pageOf } from '@companion/core/api/common';
import {
  survey,
  surveyComment,
  surveyResults,
  surveysQuery,
  surveySubmission,
} from '@companion/core/api/surveys';
import { editorRoutes } from '../editing/editorRoutes';
import { noContent, type Api } from '../platform/api';
import type { Services } from '../platform/services';
import { createSurveyAnswerer } from './answering';
import { editableSurveys } from './editing';
import { listComments, listSurveys, readResults, readSurvey } from './reading';

/** Thirty texts of the greatest length, at three bytes a letter. */
const MAX_SUBMISSION_BYTES = 128 * 1024;

const config = { access: 'member' } as const;
const tags = ['Surveys'];

export function surveysRoutes(api: Api, services: Services): void {
  const { db, clock } = services;
  const answerSurvey = createSurveyAnswerer(services);

  api.get(
    '/surveys',
    {
      config,
      schema: {
        summary: 'Open and closed surveys',
        tags,
        querystring: surveysQuery,
        response: { 200: pageOf(survey) },
      },
    },
    ({ caller, query }) => listSurveys(db, caller, query, clock.now()),
  );

  api.get(
    '/surveys/:id',
    {
      config,
      schema: { summary: 'One survey', tags, params: idParams, response: { 200: survey } },
    },
    ({ caller, params }) => readSurvey(db, caller, params.id, clock.now()),
  );

  api.post(
    '/surveys/:id/answers',
    {
      config,
      bodyLimit: MAX_SUBMISSION_BYTES,
      schema: {
        summary: 'Answer a survey, once and anonymously',
        tags,
        params: idParams,
        body: surveySubmission,
        response: noContent,
      },
    },
    async ({ caller, params, body }, reply) => {
      await answerSurvey(params.id, { userId: caller.userId, submission: body });
      return reply.code(204).send();
    },
  );

  api.get(
    '/surveys/:id/results',
    {
      config,
      schema: {
        summary: "A closed survey's counts",
        tags,
        params: idParams,
        response: { 200: surveyResults },
      },
    },
    ({ caller, params }) => readResults(db, caller, params.id, clock.now()),
  );

  api.get(
    '/surveys/:id/comments',
    {
      config: { access: 'editor' },
      schema: {
        summary: "A closed survey's free text",
        tags,
        params: idParams,
        querystring: cursorQuery,
        response: { 200: pageOf(surveyComment) },
      },
    },
    ({ caller, params, query }) => listComments(db, caller, { ...params, ...query }, clock.now()),
  );

  editorRoutes(api, services, editableSurveys);
}
