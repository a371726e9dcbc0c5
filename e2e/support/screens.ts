// Every screen of the app, with the demo's data in it, by who can open it.
import type { Page } from '@playwright/test';
import type { TestServer } from '../../server/src/testing/testServer';

export interface Screen {
  path: string;
  /** Brings up a state that has no address of its own. */
  then?: { name: string; act(page: Page): Promise<void> };
}

const at = (...paths: string[]): Screen[] => paths.map((path) => ({ path }));

const pressing = (path: string, name: string, button: RegExp): Screen => ({
  path,
  then: { name, act: (page) => page.getByRole('button', { name: button }).click() },
});

async function listsOf(server: TestServer, email: string) {
  const client = await server.signIn(email);
  return { client, list: async (path: string) => (await client.get(path)).body.items };
}

async function memberScreens(server: TestServer, email: string): Promise<Screen[]> {
  const { client, list } = await listsOf(server, email);
  const report = await client.post('/reports', {
    id: crypto.randomUUID(),
    type: 'corpsTransfer',
    payload: { targetUnitCode: 'А0003', phone: '+380670000000' },
    submit: true,
  });
  if (report.status !== 201) throw new Error(report.body.message);
  return [
    ...at('/', '/statistics', '/document', '/defender-id', '/settings', '/no-such-page'),
    ...at(
      '/reports',
      `/reports/${report.body.id}`,
      '/reports/new',
      '/reports/new/contract',
      '/reports/new/returnAfterLeave',
    ),
    pressing('/', 'menu', /^(Menu|Меню)$/),
    ...(await contentScreens(list)),
  ];
}

async function contentScreens(list: (path: string) => Promise<any[]>): Promise<Screen[]> {
  const posts = await list('/posts');
  const [course] = await list('/courses');
  const offer = (await list('/offers')).find(({ codeMode }) => codeMode === 'personal');
  return [
    ...at(
      '/pulse',
      ...['article', 'video'].map(
        (kind) => `/pulse/${posts.find((post) => post.kind === kind).id}`,
      ),
    ),
    ...at(
      '/training',
      '/training/certificates',
      ...['', `/${course.lessonIds[0]}`, '/test'].map((page) => `/training/${course.id}${page}`),
    ),
    ...at('/surveys', ...(await list('/surveys')).map(({ id }) => `/surveys/${id}`)),
    ...at('/benefits', `/benefits/${offer.id}`),
    pressing(`/benefits/${offer.id}`, 'code', /^(Use|Скористатися)$/),
  ];
}

async function reviewerScreens(server: TestServer, email: string): Promise<Screen[]> {
  const { list } = await listsOf(server, email);
  const [report] = await list('/reports?scope=unit&status=submitted&type=contract');
  const person = `/people/${(await server.recordOf('suspended@example.org')).id}`;
  const colleague = await server.signIn('reviewer2@example.org');
  const change = { email: 'a.rather.long.new.address@example.org' };
  await colleague.post(`${person}/changes`, { id: crypto.randomUUID(), reason: 'Рапорт', change });
  return [
    ...at('/queue', `/queue/${report.id}`, '/reports/new/corpsTransfer'),
    ...at('/people', '/people/proposals', person, `${person}/rank`),
  ];
}

async function editorScreens(server: TestServer, email: string): Promise<Screen[]> {
  const { list } = await listsOf(server, email);
  const [closed] = await list('/surveys?status=closed');
  const screens = at('/console', '/console/posts/new', `/surveys/comments/${closed.id}`);
  for (const resource of ['posts', 'courses', 'surveys', 'offers', 'statistics']) {
    const [{ id }] = await list(`/editor/${resource}`);
    screens.push(...at(`/console/${resource}`, `/console/${resource}/${id}`));
  }
  return screens;
}

export const VISITORS = [
  { role: 'guest', email: '', screens: async () => at('/sign-in', '/verify') },
  { role: 'member', email: 'member@example.org', screens: memberScreens },
  { role: 'reviewer', email: 'reviewer@example.org', screens: reviewerScreens },
  { role: 'editor', email: 'editor@example.org', screens: editorScreens },
];
