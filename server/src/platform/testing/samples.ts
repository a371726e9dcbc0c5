import { EDITOR_RESOURCES, type EditorResource } from '@companion/core/api/editing';
import type { Report } from '@companion/core/api/reports';
import { REPORT_TYPES, type ReportType } from '@companion/core/reports/transitions';
import sharp from 'sharp';
import { EDITOR_INPUTS } from '../../editing/testing/inputs';
import { users } from '../../records/tables';
import { accepted, filing, move } from '../../reports/testing/requests';
import { submissionFor } from '../../surveys/testing/crowd';
import { newDeviceKey, type Member } from '../../testing/client';
import type { TestServer } from '../../testing/testServer';

export type Staff = Record<'member' | 'reviewer' | 'editor', Member>;

/** A request that succeeds, so that spoiling one part of it reaches the code behind the schema. */
export interface Sample {
  as?: keyof Staff;
  params?: Record<string, string>;
  query?: Record<string, string>;
  body?: unknown;
}

const OPTIONAL_FIELDS: Record<ReportType, object> = {
  contract: { startDate: '2027-02-01', note: 'Примітка' },
  returnAfterLeave: { wishedUnitCode: 'А0002' },
  corpsTransfer: { note: 'Примітка' },
};

/** By operation, makers of its samples. Each call makes anew whatever the request uses up. */
export function samplesFor(server: TestServer, { member, reviewer, editor }: Staff) {
  async function newPerson() {
    const id = crypto.randomUUID();
    const pair = {
      serviceNumber: String(await server.db.$count(users)),
      email: `${id}@example.org`,
    };
    await server.db
      .insert(users)
      .values({ ...(await server.recordOf('member@example.org')), ...pair, id });
    return pair;
  }
  async function newRefreshToken() {
    const { tokens } = await server.signIn((await newPerson()).email);
    return { body: { refreshToken: tokens.refreshToken } };
  }

  const inputFor = (name: EditorResource) => ({
    ...EDITOR_INPUTS[name],
    ...(name === 'statistics' && { category: crypto.randomUUID() }),
  });
  const save = async (name: EditorResource) =>
    (await editor.post(`/editor/${name}`, inputFor(name))).body;
  const about = (name: EditorResource) => async () => ({ params: { id: (await save(name)).id } });

  /** A member may have one open report of a type, so this first ends the last sample's. */
  async function newFiling(type: ReportType, submit: boolean) {
    for (const report of (await member.get('/reports')).body.items as Report[]) {
      if (report.status === 'draft') await member.delete(`/reports/${report.id}`);
      if (report.status === 'submitted') await move(member, report, 'withdrawn');
      if (report.status === 'inReview') await move(reviewer, report, 'approved');
    }
    server.clock.advance(1);
    return filing(type, OPTIONAL_FIELDS[type], submit);
  }
  const file = async (submit: boolean) =>
    accepted(member.post('/reports', await newFiling('contract', submit)));

  const samples: Record<string, (() => Promise<Sample>)[]> = {
    'POST /auth/code': [async () => ({ body: await newPerson() })],
    'POST /auth/verify': [
      async () => {
        const pair = await newPerson();
        await server.guest.post('/auth/code', pair);
        const { devicePublicKey } = newDeviceKey();
        const code = await server.lastCode(pair.email);
        return { body: { ...pair, code, devicePublicKey, deviceName: 'Pixel' } };
      },
    ],
    'POST /auth/refresh': [newRefreshToken],
    'POST /auth/sign-out': [newRefreshToken],
    'PATCH /me': [async () => ({ body: { language: 'en', pushToken: 'token' } })],
    'GET /qr-token': [async () => ({ query: { kind: 'document' } })],
    'POST /qr-verify': [
      async () => ({ body: { code: await (await member.fetchPass())(server.clock.now()) } }),
    ],
    'GET /reports': [async () => ({}), async () => ({ as: 'reviewer', query: { scope: 'unit' } })],
    'POST /reports': REPORT_TYPES.map((type) => async () => ({
      body: await newFiling(type, true),
    })),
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
    'POST /courses/{id}/lessons/{lessonId}/complete': [
      async () => {
        const { id, lessons } = await save('courses');
        return { params: { id, lessonId: lessons[0].id } };
      },
    ],
    'POST /tests/{id}/submit': [
      async () => {
        const { id, questions } = await save('courses');
        return { params: { id }, body: { answers: { [questions[0].id]: [1] } } };
      },
    ],
    'POST /surveys/{id}/answers': [
      async () => {
        const survey = await save('surveys');
        return { params: { id: survey.id }, body: submissionFor(survey, 'Текст') };
      },
    ],
    'GET /surveys/{id}/comments': [
      async () => {
        const { items } = (await editor.get('/surveys?status=closed')).body;
        return { params: { id: items.find((one: { hasResults: boolean }) => one.hasResults).id } };
      },
    ],
    'POST /offers/{id}/use': [about('offers')],
    'POST /media': [
      async () => ({
        body: await sharp({ create: { width: 2, height: 2, channels: 3, background: 'grey' } })
          .png()
          .toBuffer(),
      }),
    ],
  };
  for (const name of EDITOR_RESOURCES) {
    samples[`POST /editor/${name}`] = [async () => ({ body: inputFor(name) })];
    samples[`PUT /editor/${name}/{id}`] = [
      async () => {
        const { id, ...body } = await save(name);
        return { params: { id }, body };
      },
    ];
  }
  return samples;
}
