import { createPost } from './support/editorConsole';
import { expect, test } from './support/fixtures';
import { link, openTab, press, shown } from './support/navigation';

const draft = {
  body: 'Text',
  kind: 'article',
  videoUrl: null,
  coverUrl: null,
  tags: [],
  published: true,
};

test('a script or a javascript: link in a post does nothing', async ({ openPhone, signIn }) => {
  // With the CSP off, it is the sanitiser alone that is tested.
  const page = await openPhone({ bypassCSP: true });
  await signIn(page, 'editor@example.org');
  const body = [
    '**Bold** and [a good link](https://example.org/rights).',
    '<script>window.hit = 1</script>',
    '<img src="x" onerror="window.hit = 1">',
    '[a bad link](javascript:window.hit=1)',
    '<a href="javascript:window.hit=1">a raw link</a>',
    '![a tracker](http://example.org/pixel.png)',
  ].join('\n\n');
  await createPost(page, { title: 'Hostile', body });

  await page.goto('/pulse');
  await press(page, 'Refresh');
  await link(page, 'Hostile').click();
  await expect(shown(page, '<script>window.hit = 1</script>')).toBeVisible();
  await shown(page, 'a bad link').click();
  await shown(page, 'a raw link').click();

  await expect(link(page, /link/)).toHaveText(['a good link']);
  expect(await page.evaluate(() => 'hit' in window)).toBe(false);
  expect(page.context().pages()).toHaveLength(1);
});

test('the feed pages as it is scrolled, and filters by tag', async ({
  server,
  openPhone,
  signIn,
}) => {
  const page = await openPhone();
  await signIn(page, 'member@example.org');
  await openTab(page, 'Pulse');
  await expect(shown(page, 'No posts yet')).toBeVisible();

  const editor = await server.signIn('editor@example.org');
  await editor.post('/editor/posts', { ...draft, title: 'The oldest', tags: ['rights'] });
  for (let number = 1; number <= 60; number++) {
    await editor.post('/editor/posts', { ...draft, title: `Post ${number}`, tags: ['daily'] });
  }
  await press(page, 'Refresh');
  await expect(link(page, 'Post 60')).toBeVisible();

  await page.getByRole('radio', { name: 'rights' }).click();
  await expect(link(page, /Article/)).toHaveText([/The oldest/]);

  await page.getByRole('radio', { name: 'All' }).click();
  await link(page, 'Post 60').hover();
  await expect
    .poll(async () => {
      await page.mouse.wheel(0, 3000);
      return link(page, 'The oldest').count();
    })
    .toBe(1);
});

test('a post opened from Home leads back to Home, and says so once it is deleted', async ({
  server,
  openPhone,
  signIn,
}) => {
  const editor = await server.signIn('editor@example.org');
  const { body: post } = await editor.post('/editor/posts', {
    ...draft,
    title: 'Leave rules',
    body: 'Thirty days a year.',
  });
  const page = await openPhone();
  await signIn(page, 'member@example.org');

  await link(page, 'Leave rules').click();
  await expect(shown(page, 'Thirty days a year.')).toBeVisible();
  await editor.delete(`/editor/posts/${post.id}`);
  await press(page, 'Refresh');
  await expect(shown(page, 'It may have been removed')).toBeVisible();
  await expect(shown(page, 'Thirty days a year.')).toHaveCount(0);

  await press(page, 'Back');
  await expect(page).toHaveURL('/');
  await expect(link(page, 'Leave rules')).toHaveCount(0);
});

test.describe('with the demo content', () => {
  test.use({ serverOptions: { seed: 'demo' } });

  test('a video waits to be started, plays, and stops when its tab is left', async ({
    openPhone,
    signIn,
  }) => {
    const page = await openPhone();
    await signIn(page, 'member@example.org');
    await openTab(page, 'Pulse');
    await link(page, /Video ·/)
      .first()
      .click();

    const video = page.locator('video');
    await expect(video).toHaveJSProperty('readyState', 4);
    await expect(video).toHaveJSProperty('paused', true);
    await video.evaluate((element: HTMLVideoElement) =>
      Object.assign(element, { loop: true }).play(),
    );
    await expect(video).toHaveJSProperty('paused', false);

    await openTab(page, 'Home');
    await expect(video).toHaveJSProperty('paused', true);
  });
});
