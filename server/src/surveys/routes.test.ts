import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { readAll, refused, setUpContentServer, titlesAt } from '../editing/testing/contentServer';
import { surveyInput } from '../editing/testing/inputs';
import { hasPostgres } from '../testing/postgres';
import { surveyParticipations, surveyResponses, surveys } from './tables';
import { answerAsCrowd, submissionFor, type SavedSurvey } from './testing/crowd';

const scene = setUpContentServer();
const WAITS_FOR_A_LOCK = sql`datname = current_database() and wait_event_type = 'Lock'`;

const answer = (survey: SavedSurvey, submission = submissionFor(survey), caller = scene.member) =>
  caller.post(`/surveys/${survey.id}/answers`, submission);
const change = (survey: SavedSurvey, changes: object) =>
  scene.editor.put(`/editor/surveys/${survey.id}`, { ...survey, ...changes });
const close = (survey: SavedSurvey) => change(survey, { status: 'closed' });
const inMinutes = (minutes: number) =>
  new Date(scene.server.clock.now().getTime() + minutes * 60_000).toISOString();
const stored = async () => ({
  participations: await scene.server.db.$count(surveyParticipations),
  responses: await scene.server.db.$count(surveyResponses),
});

describe('answering', () => {
  it('stores the answers with no trace of the member, and refuses a second attempt', async () => {
    const survey = await scene.create('surveys');
    const submission = submissionFor(survey, 'Більше борщу');
    expect((await answer(survey, submission)).status).toBe(204);
    expect(await answer(survey)).toMatchObject(refused(409, 'alreadyAnswered'));

    const rows = await scene.server.db.select().from(surveyResponses);
    expect(rows).toEqual([
      { surveyId: survey.id, id: expect.any(String), answers: submission.answers },
    ]);
    expect(rows[0]!.id).not.toBe(submission.id);
    expect((await scene.member.get(`/surveys/${survey.id}`)).body.answered).toBe(true);
    expect(await readAll(scene.other, '/surveys')).toMatchObject([{ answered: false }]);
  });

  it('takes a retry whose reply was lost as sent, even after closing', async () => {
    const survey = await scene.create('surveys');
    const submission = submissionFor(survey);
    await answer(survey, submission);
    await close(survey);
    expect((await answer(survey, submission)).status).toBe(204);
    expect(await stored()).toEqual({ participations: 1, responses: 1 });
  });

  it('counts simultaneous attempts once for each member', async () => {
    const survey = await scene.create('surveys');
    const callers = [scene.member, scene.other, scene.member, scene.other];
    const replies = await Promise.all(callers.map((caller) => answer(survey, undefined, caller)));
    expect(replies.map(({ status }) => status).sort()).toEqual([204, 204, 409, 409]);
    expect(await stored()).toEqual({ participations: 2, responses: 2 });
    expect(await readAll(scene.editor, '/editor/surveys')).toMatchObject([{ responseCount: 2 }]);
  });

  it("does not spend a member's turn on answers that do not fit", async () => {
    const survey = await scene.create('surveys');
    const empty = { id: crypto.randomUUID(), answers: {} };
    expect(await answer(survey, empty)).toMatchObject(refused(400, 'badAnswers'));
    expect((await answer(survey)).status).toBe(204);
  });

  it('opens and closes by the clock', async () => {
    const survey = await scene.create('surveys', { opensAt: inMinutes(1), closesAt: inMinutes(2) });
    const draft = await scene.create('surveys', { status: 'draft' });
    expect(await titlesAt(scene.member, '/surveys')).toEqual([]);
    for (const unseen of [survey, draft]) {
      expect((await scene.member.get(`/surveys/${unseen.id}`)).status).toBe(404);
      expect((await answer(unseen)).status).toBe(404);
    }

    scene.server.clock.set(new Date(survey.opensAt));
    expect(await titlesAt(scene.member, '/surveys?status=open')).toEqual([survey.title]);
    expect(await titlesAt(scene.member, '/surveys?status=closed')).toEqual([]);

    scene.server.clock.set(new Date(survey.closesAt));
    expect(await titlesAt(scene.member, '/surveys?status=open')).toEqual([]);
    const closed = await readAll(scene.member, '/surveys?status=closed');
    expect(closed).toMatchObject([{ status: 'closed' }]);
    expect(await answer(survey)).toMatchObject(refused(409, 'surveyClosed'));
  });
});

describe('results', () => {
  const results = ({ id }: SavedSurvey, caller = scene.member) =>
    caller.get(`/surveys/${id}/results`);
  const comments = ({ id }: SavedSurvey, caller = scene.editor) =>
    caller.get(`/surveys/${id}/comments`);

  it('show counts after closing, and free text to editors only', async () => {
    const survey = await scene.create('surveys');
    const [text] = await answerAsCrowd(scene.server, survey, 5);
    expect(await results(survey, scene.editor)).toMatchObject(refused(409, 'surveyNotClosed'));
    expect(await comments(survey)).toMatchObject(refused(409, 'surveyNotClosed'));

    await close(survey);
    const { body } = await results(survey);
    expect(body).toMatchObject({
      responseCount: 5,
      questions: [{ counts: [5, 0] }, { counts: [5, 0, 5] }, { counts: [0, 0, 0, 5, 0] }, {}],
    });
    expect(JSON.stringify(body)).not.toContain(text);
    expect((await comments(survey, scene.member)).status).toBe(403);
    expect(await readAll(scene.member, '/surveys')).toMatchObject([{ hasResults: true }]);
  });

  it('stay hidden from everyone under five responses', async () => {
    const survey = await scene.create('surveys');
    await answerAsCrowd(scene.server, survey, 4);
    await close(survey);
    expect(await results(survey, scene.editor)).toMatchObject(refused(409, 'tooFewResponses'));
    expect(await comments(survey)).toMatchObject(refused(409, 'tooFewResponses'));
  });

  it('when not public, go to editors alone, with every text once', async () => {
    const survey = await scene.create('surveys', { resultsPublic: false });
    const texts = await answerAsCrowd(scene.server, survey, 110);
    await close(survey);
    expect(await results(survey)).toMatchObject(refused(403, 'resultsPrivate'));
    expect((await results(survey, scene.editor)).body.responseCount).toBe(110);
    const all = await readAll(scene.editor, `/surveys/${survey.id}/comments`);
    expect(all.map(({ text }) => text).sort()).toEqual(texts.sort());
  });

  it("never set one member's texts apart, on a last page or by a made-up cursor", async () => {
    const unit = { text: 'Ваш підрозділ', kind: 'text' as const, options: [] };
    const survey = await scene.create('surveys', { questions: [...surveyInput.questions, unit] });
    await answerAsCrowd(scene.server, survey, 101);
    await close(survey);
    const pageAt = (cursor: string) =>
      scene.editor.get(`/surveys/${survey.id}/comments?cursor=${cursor}`);

    const first = (await pageAt('')).body;
    const last = (await pageAt(first.nextCursor)).body;
    expect([first.items.length, last.items.length, last.nextCursor]).toEqual([100, 102, null]);

    const halfway = JSON.stringify('80000000-0000-4000-8000-000000000000');
    expect((await pageAt(Buffer.from(halfway).toString('base64url'))).status).toBe(404);
  });
});

describe('editing', () => {
  it('is free in a draft, and leaves the questions alone once it opens', async () => {
    const draft = await scene.create('surveys', { status: 'draft' });
    const questions = draft.questions.slice(1);
    const { body: opened } = await change(draft, { questions, status: 'open' });
    expect(opened.questions).toHaveLength(3);

    const reworded = questions.with(0, { ...questions[0], options: ['Так', 'Ні'] });
    for (const changes of [{ questions: reworded }, draft, { status: 'draft' }]) {
      expect(await change(opened, changes)).toMatchObject(refused(409, 'surveyFrozen'));
    }
    const closesAt = inMinutes(20);
    const moved = await change(opened, { opensAt: inMinutes(10), closesAt });
    expect(moved.body).toEqual({ ...opened, closesAt });
  });

  it('dates an early closing when it happened, and keeps that date', async () => {
    const survey = await scene.create('surveys');
    const closesAt = inMinutes(0);
    await close(survey);
    scene.server.clock.advance(1000);
    await change(survey, { status: 'closed', title: 'Побут' });
    expect(await readAll(scene.member, '/surveys')).toMatchObject([{ title: 'Побут', closesAt }]);
  });

  it.runIf(hasPostgres)('refuses an extension that waited past the closing', async () => {
    const { db, clock } = scene.server;
    const survey = await scene.create('surveys', { closesAt: inMinutes(1) });
    const [extension] = await db.transaction(async (tx) => {
      await tx.select().from(surveys).for('share');
      const waiting = change(survey, { closesAt: inMinutes(10) });
      await expect
        .poll(() => db.$count(sql`pg_stat_activity`, WAITS_FOR_A_LOCK), { timeout: 30_000 })
        .toBe(1);
      clock.set(new Date(survey.closesAt));
      return [waiting];
    });
    expect(await extension).toMatchObject(refused(409, 'surveyCannotReopen'));
  });

  it('never reopens a closed survey', async () => {
    const closedEarly = await scene.create('surveys');
    await close(closedEarly);
    const lapsed = await scene.create('surveys', { closesAt: inMinutes(-1) });
    for (const survey of [closedEarly, lapsed]) {
      const reply = await change(survey, { status: 'open', closesAt: inMinutes(10) });
      expect(reply).toMatchObject(refused(409, 'surveyCannotReopen'));
    }
  });
});
