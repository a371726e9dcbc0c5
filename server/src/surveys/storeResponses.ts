import type { Answers } from '@companion/core/surveys/answers';
import { sql } from 'drizzle-orm';
import type { Queryable } from '../platform/database';
import { surveyResponses } from './tables';

/** How many earlier responses each new one hides among. */
export const COVER_SIZE = 31;

/**
 * PostgreSQL stamps a row with the transaction that wrote it and tends to keep rows in the order
 * written. Either would pair a response with the participation written beside it. So a random
 * batch of earlier responses is deleted and written again with the new ones, in one statement, in
 * random order and under new ids.
 *
 * The ids are random, so those that follow a random point (wrapping round) are a random batch, and
 * the index finds them at the same cost in a survey of any size. The caller must hold the survey's
 * lock, or two writers would take each other's cover.
 */
export async function storeResponses(
  tx: Queryable,
  surveyId: string,
  responses: Answers[],
): Promise<void> {
  const point = sql`(select id from point)`;
  const inSurvey = sql`${surveyResponses} where survey_id = ${surveyId}`;
  await tx.execute(sql`
    with point as materialized (
      select gen_random_uuid() as id
    ), cover as (
      delete from ${inSurvey} and id = any(array(
        (select id from ${inSurvey} and id >= ${point} order by id limit ${COVER_SIZE})
        union all
        (select id from ${inSurvey} and id < ${point} order by id limit ${COVER_SIZE})
        limit ${COVER_SIZE}
      ))
      returning answers
    ), batch as (
      select answers::text from cover
      union all select json_array_elements_text(${JSON.stringify(responses)}::text::json)
    )
    insert into ${surveyResponses} (survey_id, id, answers)
    select ${surveyId}::uuid, gen_random_uuid() as id, answers::jsonb from batch order by id`);
}
