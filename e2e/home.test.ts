import { FIXED_MORNING } from '../server/src/testing/testClock';
import { createCourse, createPost, createStatistic, createSurvey } from './support/editorConsole';
import { expect, test } from './support/fixtures';
import { goOffline, link, openTab, press, shown } from './support/navigation';

test('check 1: a new member signs in to an empty app, sees Home and has no reports', async ({
  openPhone,
  signIn,
}) => {
  const page = await openPhone();
  await signIn(page, 'member@example.org');

  await expect(page.getByRole('heading', { name: 'Home' })).toBeVisible();
  await expect(shown(page, /Last updated/)).toBeVisible();
  // Empty blocks hide, which leaves the way to the document.
  await expect(link(page, /./)).toHaveText([/Show document.*Коваленко/]);

  await openTab(page, 'Reports');
  await expect(shown(page, 'No reports yet')).toBeVisible();

  await openTab(page, 'Home');
  await link(page, 'Show document').click();
  await expect(page).toHaveURL('/document');
});

test('Home gathers figures, three surveys, the course in hand and five posts, offline too', async ({
  server,
  openPhone,
  signIn,
}) => {
  // Past a Kyiv midnight, the figure would no longer be today's.
  server.clock.set(FIXED_MORNING);
  const page = await openPhone();
  await signIn(page, 'editor@example.org');
  await createStatistic(page, { count: 870 });
  for (const number of [1, 2, 3, 4]) {
    await createSurvey(page, {
      title: `Survey ${number}`,
      questions: [{ text: 'How is it?', kind: 'scale' }],
    });
  }
  for (const number of [1, 2, 3, 4, 5, 6]) await createPost(page, { title: `Post ${number}` });
  await createCourse(page, {
    title: 'Leadership',
    questions: [{ text: 'Why?', options: ['Yes', 'No'], correct: [0] }],
  });

  await page.goto('/training');
  await press(page, 'Refresh');
  await link(page, 'Leadership').click();
  await press(page, 'Start the course');
  await press(page, 'Go to the test');
  await expect(page).toHaveURL(/\/test$/);
  await openTab(page, 'Home');
  await press(page, 'Refresh');

  const expectBlocks = async () => {
    await expect(shown(page, /^Today, /)).toBeVisible();
    await expect(page.getByRole('img', { name: 'Personnel in 30 days: 870' })).toBeVisible();
    await expect(link(page, /^Survey \d/)).toHaveCount(3);
    await expect(link(page, 'Leadership')).toContainText('Lessons done: 1 of 1');
    await expect(link(page, /^Post \d/)).toContainText(
      ['6', '5', '4', '3', '2'].map((number) => `Post ${number}`),
    );
    await expect(link(page, 'Post 1')).toHaveCount(0);
  };
  await expectBlocks();

  await goOffline(page);
  await page.reload();
  await expectBlocks();
  await press(page, 'Refresh');
  await expect(shown(page, 'Showing saved data')).toBeVisible();
  await expect(shown(page, /Last updated/)).toBeVisible();
  await expectBlocks();
});

test('with no figure for today, the card names the latest date', async ({ openPhone, signIn }) => {
  const page = await openPhone();
  await signIn(page, 'editor@example.org');
  await createStatistic(page, { count: 12, category: 'Tanks', date: '2025-03-01' });
  await page.goto('/');
  await press(page, 'Refresh');
  await expect(
    shown(page, 'No figures for today yet. The latest are for 01.03.2025'),
  ).toBeVisible();
});

test('the menu offers each person only what is theirs', async ({ openPhone, signIn }) => {
  const everyone = ['Verify a code', 'Surveys', 'Benefits'];
  const menus = {
    'member@example.org': ['Defender’s ID', ...everyone, 'Settings'],
    'reviewer@example.org': [...everyone, 'Review queue', 'People', 'Settings'],
    'editor@example.org': [...everyone, 'Editor console', 'Settings'],
  };
  for (const [email, links] of Object.entries(menus)) {
    const page = await openPhone();
    await signIn(page, email);
    await press(page, 'Menu');
    await expect(page.getByRole('dialog').getByRole('link')).toHaveText(
      links.map((name) => new RegExp(name)),
    );
  }
});

test('an unknown address says so and leads home', async ({ openPhone, signIn }) => {
  const page = await openPhone();
  await signIn(page, 'member@example.org');
  await page.goto('/no-such-page');
  await press(page, 'Go to Home');
  await expect(link(page, 'Show document')).toBeVisible();
});

test.describe('in the demo', () => {
  test.use({ serverOptions: { seed: 'demo', demo: true } });

  test('Home says that its figures are invented', async ({ openPhone, signIn }) => {
    const page = await openPhone();
    await signIn(page, 'member@example.org');
    await expect(shown(page, 'Demo: invented figures')).toBeVisible();
  });

  test('a tab entered from Home, at a course, still leads to its list', async ({
    server,
    openPhone,
    signIn,
  }) => {
    const member = await server.signIn('member@example.org');
    const [course] = (await member.get('/courses')).body.items;
    await member.post(`/courses/${course.id}/lessons/${course.lessonIds[0]}/complete`);
    const page = await openPhone();
    await signIn(page, 'member@example.org');

    await link(page, course.title).click();
    await expect(page).toHaveURL(new RegExp(`/training/${course.id}`));
    await openTab(page, 'Training');
    await expect(page).toHaveURL(/\/training(\?|$)/);
  });

  test("Home stands when the chart's script does not arrive", async ({ openPhone, signIn }) => {
    const page = await openPhone({ serviceWorkers: 'block' });
    await page.route('**/ColumnChart-*.js', (route) => route.abort(), { times: 1 });
    await signIn(page, 'member@example.org');
    await expect(shown(page, 'Could not load this')).toBeVisible();
    await expect(link(page, 'Show document')).toBeVisible();

    await press(page, 'Try again');
    await expect(page.getByRole('img', { name: 'Chart by day' })).toBeVisible();
  });
});
