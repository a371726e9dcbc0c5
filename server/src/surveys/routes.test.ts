import { describe, expect, it } from 'vitest';
import { readAll, refused, setUpContentServer, titlesAt } from '../editing/testing/contentServer';
import { surveyParticipations, surveyResponses } from './tables';
import { answerAsCrowd, submissionFor, type SavedSurvey } from './testing/crowd';

const scene = setUpContentServer();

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
