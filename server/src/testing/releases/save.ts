// Saves this release's database for releases.test.ts. Run it once for each release:
//   TEST_DATABASE_URL=… npx tsx server/src/testing/releases/save.ts
import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import manifest from '../../../../package.json' with { type: 'json' };
import { accepted, decide, filing, submit } from '../../reports/testing/requests';
import { saveDump } from '../postgres';
import { startTestServer } from '../testServer';

const settings = { SECRET_KEY: 'a test key, which protects invented data only' };
const server = await startTestServer({ seed: 'demo', settings });
const member = await server.signIn('member@example.org');
const reviewer = await server.signIn('reviewer@example.org');
const list = async (path: string) => (await member.get(path)).body.items;

const lostPhone = await server.signIn('member@example.org');
const codes = {
  valid: await (await member.fetchPass())(server.clock.now()),
  withdrawn: await (await lostPhone.fetchPass())(server.clock.now()),
};
await lostPhone.post('/auth/sign-out');

await decide(reviewer, await submit(member, 'contract'), 'returned');
await decide(reviewer, await submit(member, 'corpsTransfer'), 'approved');
await accepted(member.post('/reports', filing('returnAfterLeave', {}, false)));

const offer = (await list('/offers')).find(({ codeMode }) => codeMode === 'personal');
await accepted(member.post(`/offers/${offer.id}/use`));

const editor = await server.signIn('editor@example.org');
const [course] = await list('/courses');
const { lessons, questions } = (await editor.get(`/courses/${course.id}`)).body;
await accepted(member.post(`/courses/${course.id}/lessons/${lessons[0].id}/complete`));
const right = Object.fromEntries(questions.map(({ id, correct }) => [id, correct]));
await accepted(member.post(`/tests/${course.id}/submit`, { answers: right }));

const [open] = await list('/surveys?status=open');
const [closed] = await list('/surveys?status=closed');
const ANSWERS = { single: [0], multi: [0], scale: 1, text: 'Зразок' };
const answers = Object.fromEntries(open.questions.map(({ id, kind }) => [id, ANSWERS[kind]]));
await accepted(member.post(`/surveys/${open.id}/answers`, { id: randomUUID(), answers }));

const paths = [
  ...['/me', '/document', '/defender-id', '/trust', '/reports', '/contract-terms', '/posts'],
  ...['/courses', '/certificates', '/surveys', `/surveys/${closed.id}/results`],
  ...[`/offers/${offer.id}`, '/statistics?from=2027-01-05&to=2027-01-06'],
];
const replies: Record<string, unknown> = {};
for (const path of paths) {
  // A photo's link is new at every request.
  replies[path] = { ...(await accepted(member.get(path))), photoUrl: undefined };
}

const file = join(import.meta.dirname, manifest.version);
await saveDump(`${file}.dump`, server.databaseUrl!);
const { tokens, deviceSeed } = member;
const saved = { settings, tokens, deviceSeed: deviceSeed.toString('hex'), codes, replies };
await writeFile(`${file}.json`, JSON.stringify(saved));
await server.close();
