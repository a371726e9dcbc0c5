import { isNotNull } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { serverPath } from '../paths';
import { openPostgres } from '../platform/postgres';
import { searchTextOf } from '../records/search';
import { replacedValues, users } from '../records/tables';
import { reports } from '../reports/tables';
import { createScratchDatabase, hasPostgres, queryOnce, restoreDump } from '../testing/postgres';
import { EVER_SIGNED_IN } from './list';

test.runIf(hasPostgres)(
  'a 0.1.0 database gains what People needs to know of its past',
  async () => {
    const database = await createScratchDatabase();
    onTestFinished(() => database.drop());
    await restoreDump(serverPath('src/testing/releases/0.1.0.dump'), database.url);
    await queryOnce(
      database.url,
      `insert into audit_log (at, actor, action, subject, details) values
       (now(), 'operator:a', 'email', '00100001', '{"from": "member@example.org"}'),
       (now(), 'operator:a', 'email', '00100001', '{"from": "taken@example.org"}')`,
    );
    await queryOnce(
      database.url,
      `update reports set signatory = signatory || '{"lastName": "О’Ґрейді-Smith",
       "firstName": "Ївга", "patronymic": null, "serviceNumber": "АВ-77/3"}'
     where signatory ->> 'serviceNumber' = '00100001'`,
    );
    const { db, close } = await openPostgres(database.url);
    onTestFinished(close);

    expect(await db.select().from(replacedValues)).toMatchObject([{ value: 'taken@example.org' }]);
    const signedIn = await db.select({ email: users.email }).from(users).where(EVER_SIGNED_IN);
    expect(signedIn).toContainEqual({ email: 'editor@example.org' });
    expect(signedIn).not.toContainEqual({ email: 'id-only@example.org' });
    const filed = await db.select().from(reports).where(isNotNull(reports.signatory));
    expect(filed.length).toBeGreaterThan(5);
    expect(filed.map((one) => one.searchText)).toEqual(
      filed.map((one) => searchTextOf(one.signatory!)),
    );
  },
);
