import { sql } from 'drizzle-orm';
import { accepted, filing } from '../../server/src/reports/testing/requests';
import type { TestServer } from '../../server/src/testing/testServer';

/** The surname of the member whose report stands at that place in the queue, from 1. */
export const surnameAt = (place: number) => `Заявник${String(place).padStart(4, '0')}`;

/** Files the sample member's contract report, then copies it for `count` new members, behind it. */
export async function fillQueue(server: TestServer, count: number) {
  const member = await server.signIn('member@example.org');
  const { id, unitId } = await accepted(member.post('/reports', filing()));
  await server.db.execute(sql`
    with enlisted as (
      insert into users (service_number, email, last_name, first_name, birth_date, rank_id, unit_id)
      select 70000000 + n, 'queued' || n || '@example.org', 'Заявник' || lpad(n::text, 4, '0'),
        'Іван', '1995-01-01', 2, ${unitId}::uuid
      from generate_series(1, ${count}::int) as n returning *),
    copied as (
      insert into reports
      select (jsonb_populate_record(reports, jsonb_build_object(
        'id', gen_random_uuid(), 'user_id', enlisted.id,
        'queue_rank', queue_rank + service_number::int - 70000000,
        'search_text', lower(last_name) || ' іван ' || service_number,
        'signatory', signatory || jsonb_build_object('lastName', last_name,
          'firstName', first_name, 'patronymic', null, 'serviceNumber', service_number)))).*
      from reports, enlisted where reports.id = ${id} returning id, user_id)
    insert into report_events (report_id, from_status, to_status, actor_id, revision, at)
    select copied.id, from_status, to_status, copied.user_id, revision, at
    from report_events, copied where report_id = ${id}`);
}
