import type { EditorResource } from '@companion/core/api/editing';
import { afterAll, beforeAll, beforeEach, expect } from 'vitest';
import type { Client, Member } from '../../testing/client';
import { startTestServer, type TestServer } from '../../testing/testServer';
import { EDITOR_INPUTS } from './inputs';

/** One server for the file, with an editor and two members, and no content as each test begins. */
export function setUpContentServer() {
  const scene = {} as { server: TestServer; editor: Member; member: Member; other: Member };

  beforeAll(async () => {
    scene.server = await startTestServer();
    scene.editor = await scene.server.signIn('editor@example.org');
    scene.member = await scene.server.signIn('member@example.org');
    scene.other = await scene.server.signIn('reviewer@example.org');
  });
  beforeEach(async () => {
    await scene.server.db.execute('truncate posts, courses, surveys, offers, hit_stats cascade');
  });
  afterAll(() => scene.server.close());

  /** Saves a valid input with these changes, a second after the last one. */
  async function create<Name extends EditorResource>(
    name: Name,
    changes: Partial<(typeof EDITOR_INPUTS)[Name]> = {},
  ) {
    scene.server.clock.advance(1000);
    const input = { ...EDITOR_INPUTS[name], ...changes };
    const { status, body } = await scene.editor.post(`/editor/${name}`, input);
    expect(status, body.message).toBe(201);
    return body;
  }

  return Object.assign(scene, { create });
}

/** Follows a list's cursors to its end. */
export async function readAll(client: Client, path: string) {
  const items = [];
  for (let cursor = ''; cursor !== null;) {
    const { status, body } = await client.get(
      `${path}${path.includes('?') ? '&' : '?'}cursor=${cursor}`,
    );
    expect(status).toBe(200);
    items.push(...body.items);
    cursor = body.nextCursor;
  }
  return items;
}

export async function titlesAt(client: Client, path: string): Promise<string[]> {
  return (await readAll(client, path)).map(({ title }) => title);
}

export const refused = (status: number, code: string) => ({ status, body: { code } });
