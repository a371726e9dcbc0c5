import { sql } from 'drizzle-orm';
import { beforeAll, describe, expect, it } from 'vitest';
import { setUpContentServer } from '../editing/testing/contentServer';
import { queryRows } from '../platform/database';
import { hasPostgres } from '../testing/postgres';
import { COVER_SIZE } from './storeResponses';
import { answerAsCrowd } from './testing/crowd';

const CROWD = 200;
/** Luck alone pairs a few: about 1 by any order, and at worst 1 in 32 by transaction. */
const LUCK = 25;

const rowsOf = <Row>(query: string) => queryRows<Row>(scene.server.db, sql.raw(query));
const scene = setUpContentServer();

/** Everyone in the crowd wrote their own id, so a guess can be marked. */
async function countPaired(guesses: string) {
  const rows = await rowsOf<{ user_id: string; answers: object }>(guesses);
  return rows.filter((row) => Object.values(row.answers).includes(row.user_id)).length;
}

const TRANSACTION = 'xmin::text::bigint';
const inOrder = (order: string) => (responses: string) => `
  select user_id, answers
  from (select user_id, row_number() over (order by ctid) from survey_participations) p
  join (select answers, row_number() over (order by ${order}) from ${responses}) r
  using (row_number)`;
const inSameTransaction = (order: string) => (responses: string) => {
  const place = `${TRANSACTION} as written_in, row_number() over (partition by ${TRANSACTION} order by ${order})`;
  return `
    select user_id, answers from (select user_id, ${place} from survey_participations) p
    join (select answers, ${place} from ${responses}) r using (written_in, row_number)`;
};

const WAYS_TO_PAIR = {
  'row order': inOrder('ctid'),
  'order of ids': inOrder('id'),
  'order of transactions': inOrder(`${TRANSACTION}, ctid`),
  'first rows of the same transaction': inSameTransaction('ctid'),
  'last rows of the same transaction': inSameTransaction('ctid desc'),
  'last commands of the same transaction': inSameTransaction('cmin::text::int desc, ctid desc'),
};

describe.runIf(hasPostgres)('someone who can read the live tables', () => {
  it('finds no time on a response, and only a date on a participation', async () => {
    const columns = await rowsOf<{ name: string }>(`
      select table_name || '.' || column_name || ' ' || data_type as name
      from information_schema.columns
      where table_name in ('survey_responses', 'survey_participations')`);
    expect(columns.map(({ name }) => name).sort()).toEqual([
      'survey_participations.at date',
      'survey_participations.submission_id uuid',
      'survey_participations.survey_id uuid',
      'survey_participations.user_id uuid',
      'survey_responses.answers jsonb',
      'survey_responses.id uuid',
      'survey_responses.survey_id uuid',
    ]);
  });

  beforeAll(async () => {
    // The control: each response as a plain insert beside its participation would have left it.
    // The trigger also puts seeded ids in place of random ones, so that luck is the same each run.
    await scene.server.db.execute(`
      create table plain_responses (id serial, answers jsonb);
      create sequence draws;
      create function public.gen_random_uuid() returns uuid language sql
        as $$ select md5(nextval('draws')::text)::uuid $$;
      create function copy_plainly() returns trigger language plpgsql as $$ begin
        insert into plain_responses (answers) values (jsonb_build_object('text', new.user_id));
        set local search_path = public, pg_catalog;
        return new;
      end $$;
      create trigger copy_plainly after insert on survey_participations
        for each row execute function copy_plainly()`);
  });

  it.each([1, 20, CROWD])(
    'cannot pair responses with those who answer %i at a time',
    async (atOnce) => {
      await scene.server.db.execute('truncate plain_responses; alter sequence draws restart');
      await answerAsCrowd(scene.server, await scene.create('surveys'), CROWD, atOnce);

      expect(await rowsOf('select is_called from draws')).toEqual([{ is_called: true }]);
      for (const [way, guesses] of Object.entries(WAYS_TO_PAIR)) {
        expect(await countPaired(guesses('plain_responses')), way).toBe(CROWD);
        expect(await countPaired(guesses('survey_responses')), way).toBeLessThan(LUCK);
      }
    },
  );
});

it("rewrites a fixed number of one survey's responses for each answer, and loses none", async () => {
  const [small, large] = [await scene.create('surveys'), await scene.create('surveys')];
  const written = await answerAsCrowd(scene.server, small, 3);
  written.push(...(await answerAsCrowd(scene.server, large, 3 * COVER_SIZE)));

  const rows = await rowsOf<{ survey_id: string; written_in: string; answers: object }>(`
    select survey_id, xmin::text as written_in, answers
    from survey_responses order by ${TRANSACTION} desc`);
  const lastBatch = rows.filter((row) => row.written_in === rows[0]!.written_in);
  expect(lastBatch.map((row) => row.survey_id)).toEqual(Array(COVER_SIZE + 1).fill(large.id));
  const texts = rows.flatMap(({ answers }) =>
    Object.values(answers).filter((answer) => typeof answer === 'string'),
  );
  expect(texts.sort()).toEqual(written.sort());
});
