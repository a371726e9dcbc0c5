import type { Page } from '@playwright/test';
import { test as base } from './fixtures';

interface EditorFixtures {
  /** A phone in English, signed in as the editor. */
  editor: Page;
  /** The body of the API's reply to the editor's `GET`. */
  read(path: string): Promise<any>;
}

export const test = base.extend<EditorFixtures>({
  editor: async ({ openPhone, signIn }, provide) => {
    const page = await openPhone();
    await signIn(page, 'editor@example.org');
    await provide(page);
  },

  read: async ({ server }, provide) => {
    const client = await server.signIn('editor@example.org');
    await provide(async (path) => (await client.get(path)).body);
  },
});
