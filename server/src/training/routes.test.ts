import { describe, expect, it } from 'vitest';
import { readAll, refused, setUpContentServer, titlesAt } from '../editing/testing/contentServer';
import { testQuestions } from '../editing/testing/inputs';

const scene = setUpContentServer();

interface SavedCourse {
  id: string;
  lessons: { id: string }[];
  questions: { id: string }[];
}

function takeTest({ id, questions }: SavedCourse, right: number) {
  const answers = questions.map((question, at) => [question.id, [at < right ? 1 : 0]]);
  return scene.member.post(`/tests/${id}/submit`, {
    answers: Object.fromEntries(answers),
    questionCount: questions.length,
  });
}
const complete = ({ id, lessons }: SavedCourse, at: number) =>
  scene.member.post(`/courses/${id}/lessons/${lessons[at]!.id}/complete`);
const view = async ({ id }: SavedCourse) => (await scene.member.get(`/courses/${id}`)).body;
const save = async (course: SavedCourse) =>
  (await scene.editor.put(`/editor/courses/${course.id}`, course)).body;

describe('a test', () => {
  it('fails at 6 of 10, and gives a certificate on a retake at 8', async () => {
    const course = await scene.create('courses');
    const failed = (await takeTest(course, 6)).body;
    expect(failed).toMatchObject({ score: 60, passed: false, certificate: null });

    const passed = (await takeTest(course, 8)).body;
    expect(passed).toMatchObject({ score: 80, passed: true, enrollment: { attempts: 2 } });
    expect(passed.certificate).toMatchObject({
      courseTitle: course.title,
      fullName: (await scene.member.get('/me')).body.fullName,
    });
    expect((await view(course)).certificate).toEqual(passed.certificate);
    expect(await readAll(scene.other, '/certificates')).toEqual([]);
  });

  it('keeps the first certificate, the first pass and the best score through retakes', async () => {
    const course = await scene.create('courses');
    const { certificate, enrollment } = (await takeTest(course, 7)).body;
    scene.server.clock.advance(60_000);
    await takeTest(course, 10);
    expect((await takeTest(course, 0)).body).toMatchObject({
      passed: false,
      certificate,
      enrollment: { passedAt: enrollment.passedAt, bestScore: 100, attempts: 3 },
    });
  });

  it('fails 16 of 23 at 70%', async () => {
    const course = await scene.create('courses', { questions: testQuestions(23) });
    expect((await takeTest(course, 16)).body).toMatchObject({ score: 69, passed: false });
  });

  it('gives one certificate to simultaneous passes', async () => {
    const course = await scene.create('courses');
    const replies = await Promise.all(Array.from({ length: 6 }, () => takeTest(course, 10)));
    const issued = await readAll(scene.member, '/certificates');
    expect(issued).toHaveLength(1);
    for (const { body } of replies) expect(body.certificate).toEqual(issued[0]);
    expect((await view(course)).enrollment.attempts).toBe(6);
  });

  it('sends the right answers to editors only', async () => {
    const course = await scene.create('courses');
    const seen = [await view(course), await readAll(scene.member, '/courses')];
    expect(JSON.stringify(seen)).not.toContain('correct');
    expect((await scene.editor.get(`/courses/${course.id}`)).body.questions).toEqual(
      course.questions,
    );
  });
});

describe('the catalogue', () => {
  it("shows each member's own progress, counting a lesson once", async () => {
    const course = await scene.create('courses');
    await Promise.all([complete(course, 2), complete(course, 0), complete(course, 2)]);
    const [card] = await readAll(scene.member, '/courses');
    expect(card.enrollment.completedLessonIds).toEqual([card.lessonIds[0], card.lessonIds[2]]);
    expect(await readAll(scene.other, '/courses')).toMatchObject([{ enrollment: null }]);
  });

  it('lists the courses under way, the last studied first', async () => {
    const [a, b, passed] = [
      await scene.create('courses', { title: 'a' }),
      await scene.create('courses', { title: 'b' }),
      await scene.create('courses', { title: 'passed' }),
      await scene.create('courses', { title: 'untouched' }),
    ];
    await complete(b, 0);
    scene.server.clock.advance(1000);
    await complete(a, 0);
    await takeTest(passed, 10);
    expect(await titlesAt(scene.member, '/courses?scope=started')).toEqual(['a', 'b']);
  });

  it("hides an unpublished course, and refuses another course's lesson", async () => {
    const hidden = await scene.create('courses', { published: false });
    expect(await readAll(scene.member, '/courses')).toEqual([]);
    const shown = await scene.create('courses');
    for (const reply of [
      scene.member.get(`/courses/${hidden.id}`),
      takeTest(hidden, 10),
      complete(hidden, 0),
      complete({ ...shown, lessons: hidden.lessons }, 0),
    ]) {
      expect((await reply).status).toBe(404);
    }
  });
});

describe('editing a course', () => {
  it('keeps progress when lessons are reworded, moved, added and removed', async () => {
    const course = await scene.create('courses');
    await complete(course, 0);
    await complete(course, 1);
    await takeTest(course, 5);
    const [first, , third] = course.lessons;
    const added = { title: 'Новий', body: 'Новий', videoUrl: null };
    await save({ ...course, lessons: [added, third, { ...first, title: 'Інакше' }] });

    const { enrollment, lessons } = await view(course);
    expect(enrollment).toMatchObject({ completedLessonIds: [first.id], bestScore: 50 });
    expect(lessons[2]).toMatchObject({ id: first.id, title: 'Інакше', order: 3 });
  });

  it('marks a test under way unless its questions now read differently', async () => {
    const course = await scene.create('courses');
    await save({ ...course, title: 'Інша назва', questions: course.questions.toReversed() });
    expect((await takeTest(course, 5)).body.score).toBe(50);

    const swapped = { ...course.questions[0], options: ['Так', 'Ні'], correct: [0] };
    await save({ ...course, questions: course.questions.with(0, swapped) });
    expect(await takeTest(course, 10)).toMatchObject(refused(409, 'testChanged'));
    expect((await view(course)).enrollment.attempts).toBe(1);
  });

  it('marks nobody on questions that were added after they opened the test', async () => {
    const course = await scene.create('courses');
    await save({ ...course, questions: testQuestions(15) });
    expect(await takeTest(course, 10)).toMatchObject(refused(409, 'testChanged'));
    expect((await view(course)).enrollment).toBeNull();
  });

  it('leaves a certificate as issued when the course is renamed or deleted', async () => {
    const course = await scene.create('courses');
    const { certificate } = (await takeTest(course, 10)).body;
    await save({ ...course, title: 'Інша назва' });
    expect((await view(course)).certificate).toEqual(certificate);
    await scene.editor.delete(`/editor/courses/${course.id}`);
    expect(await readAll(scene.member, '/certificates')).toEqual([
      { ...certificate, courseId: null },
    ]);
  });
});
