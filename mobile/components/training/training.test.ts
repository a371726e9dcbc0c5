import { phone } from '@/testing/hardware';
import { fonts } from '@/constants/theme';
import { realServer } from '@/testing/server';
import { launchSignedIn } from '@/testing/signIn';
import { launchApp } from '@/testing/wholeApp';

// Jest cannot run `import()`.
jest.mock('@/components/content/onDemand', () => ({
  Markdown: jest.requireActual('@/components/content/MarkdownView').MarkdownView,
}));

const MEMBER = 'member@example.org';

const server = realServer();

test('a course as 0.1.0 cached it is studied offline, and is kept once the signal returns', async () => {
  const { id, lessons } = await server.requestAs('editor@example.org', 'POST', '/editor/courses', {
    title: 'Leadership',
    authorName: 'Author',
    description: 'About it',
    published: true,
    lessons: Array(2).fill({ title: 'Trust', body: '**Слава Україні!**🇺🇦 *Тихо*', videoUrl: null }),
    questions: [{ text: 'Why?', kind: 'single', options: ['Yes', 'No'], correct: [0] }],
  });
  const readCourse = () => server.requestAs(MEMBER, 'GET', `/courses/${id}`);
  let app = await launchSignedIn(server, MEMBER);
  const cached = { queryKey: ['courses', 'one', id], queryFn: readCourse, meta: { persist: true } };
  await app.finish(jest.requireActual('@/lib/services/queryClient').queryClient.fetchQuery(cached));
  await app.finish(jest.requireActual('@/lib/services/storedQueries').queriesStored());

  phone.hasSignal = false;
  app = await launchApp(await server.url(), `/training/${id}`);
  await app.tap('Start the course');
  const bold = await app.until(() => {
    const { MeasuredWidth } = jest.requireActual('@/components/content/MeasuredWidth');
    const [view] = app.screen
      .UNSAFE_getByType(MeasuredWidth)
      .findAll(({ props }) => props.onLayout);
    view.props.onLayout({ nativeEvent: { layout: { width: 320 } } });
    return app.screen.getByText('Слава Україні!');
  });
  expect(bold).toHaveStyle({ fontFamily: fonts.bold });
  expect(await app.see('Тихо')).toHaveStyle({ fontFamily: fonts.italic });
  await app.tap('Next lesson');
  await app.see('Lesson 2 of 2');
  await app.letTimePass();

  app = await launchApp(await server.url(), `/training/${id}`);
  await app.see('Lesson 1 · done');
  app.setSignal(true);
  await app.see('Saved on this phone');
  await app.finish(jest.requireActual('@/lib/services/outbox').drainOutbox());
  expect((await readCourse()).enrollment.completedLessonIds).toEqual([lessons[0].id]);
});
