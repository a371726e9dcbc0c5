import { copiesOf } from '../../server/src/reports/testing/longQueue';
import { submit } from '../../server/src/reports/testing/requests';
import type { TestServer } from '../../server/src/testing/testServer';

export { surnameAt } from '../../server/src/reports/testing/longQueue';

/** Files the sample member's contract report, then copies it for `count` new members, behind it. */
export async function fillQueue(server: TestServer, count: number): Promise<void> {
  const { id } = await submit(await server.signIn('member@example.org'));
  await server.db.execute(copiesOf(id, count));
}
