import { phone, signInAs, startApp, vaultKeys } from '../testing/phone';
import type { Course } from '@companion/core/api/training';

jest.mock('@/lib/device/notices/notices', () => ({}));

const settle = () => jest.advanceTimersByTimeAsync(100);

const courseOf = (id: string, body: string, lessonCount = 1): Course => ({
  id,
  title: 'Курс',
  authorName: 'Автор',
  description: 'Опис',
  lessonIds: [],
  passPercent: 70,
  published: true,
  enrollment: null,
  certificate: null,
  questions: [],
  lessons: Array.from({ length: lessonCount }, (_, at) => ({
    id: `lesson-${at}`,
    courseId: id,
    order: at + 1,
    title: 'Урок',
    body,
    videoUrl: null,
  })),
});

const longest = (letter: string) => courseOf('long', letter.repeat(20_000), 30);
const textCount = () => vaultKeys().filter((name) => name.includes('courseText')).length;

async function launch() {
  const app = await startApp();
  const kept = jest.requireActual<typeof import('./keptCourses')>('./keptCourses');
  const outlines = () => app.queryClient.ensureQueryData(kept.keptCourses.query);
  return {
    ...app,
    ...jest.requireActual<typeof import('../outbox')>('../outbox'),
    ...kept,
    outlines,
    keep: (course: Course) => kept.keepCourse(course, () => course),
    firstText: async () =>
      app.queryClient.ensureQueryData(kept.courseTextQuery((await outlines())[0].textKey)),
  };
}

const mark = (id: string) => ({
  id,
  kind: 'lesson' as const,
  path: `/${id}`,
  body: {},
  refreshes: ['x'],
});

beforeEach(async () => signInAs(await startApp(), 'anna'));

test('the longest course is kept sealed, takes no room from the outbox, and goes at sign-out', async () => {
  await (await launch()).keep(longest('ї'));
  await (await launch()).keep(longest('є'));

  const app = await launch();
  expect((await app.firstText())?.lessons).toEqual(longest('є').lessons);
  expect([...phone.disk.values()].join('').length).toBeLessThan(10_000);
  expect([...phone.files.values()].map((file) => Buffer.from(file).includes('єєє'))).toEqual([
    false,
  ]);
  await app.signOut();
  expect(phone.files.size).toBe(0);
});

test('neither progress nor opening it again rewrites its text', async () => {
  await (await launch()).keep(longest('ї'));
  const files = [...phone.files.keys()];
  const app = await launch();
  await app.keep(longest('ї'));
  const enrollment = {
    courseId: 'long',
    completedLessonIds: ['lesson-0'],
    bestScore: null,
    attempts: 0,
    passedAt: null,
  };
  phone.answer = () => ({ status: 200, data: enrollment });
  await app.addToOutbox(mark('first'));
  await settle();

  expect(await (await launch()).outlines()).toMatchObject([{ enrollment }]);
  expect([...phone.files.keys()]).toEqual(files);
});

test('a text that cannot be written leaves the earlier one whole', async () => {
  const app = await launch();
  await app.keep(courseOf('a', 'Earlier'));
  phone.full = true;
  await expect(app.keep(courseOf('a', 'Later'))).rejects.toThrow();
  await expect(app.keep(courseOf('b', 'Other'))).rejects.toThrow();
  expect(await app.outlines()).toMatchObject([{ id: 'a' }]);
  expect(await (await launch()).firstText()).toMatchObject({ lessons: [{ body: 'Earlier' }] });
});

test('past the limit, the course that was opened longest ago goes with its text', async () => {
  const app = await launch();
  for (const at of [...Array(app.MAX_KEPT_COURSES).keys(), 0, 99]) {
    await app.keep(courseOf(`course-${at}`, 'Text'));
  }
  const ids = (await app.outlines()).map(({ id }) => id);
  expect([ids.includes('course-0'), ids.includes('course-1')]).toEqual([true, false]);
  expect(textCount()).toBe(app.MAX_KEPT_COURSES);
});

test('marks wait for other writes, and one that is refused is not left as "Not sent"', async () => {
  const app = await launch();
  await app.addToOutbox(mark('gone'));
  await app.addToOutbox({ ...mark('answers'), kind: 'survey' });
  await settle();
  phone.sent = [];
  phone.answer = ({ path }) =>
    path === '/gone' ? { status: 404, data: { code: 'notFound' } } : { status: 200, data: {} };
  await app.drainOutbox();
  expect(phone.sent.map(({ path }) => path)).toEqual(['/health', '/answers', '/gone']);
  expect(await app.countUnsent()).toBe(0);
});
