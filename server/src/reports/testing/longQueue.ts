import { sql, type SQL } from 'drizzle-orm';

/** The surname of the member whose copy stands at that place behind the original, from 1. */
export const surnameAt = (place: number): string => `Заявник${String(place).padStart(4, '0')}`;

/** A statement that copies a report for `count` new members of its unit, behind it in the queue. */
export function copiesOf(reportId: string, count: number): SQL {
  return sql`
    with enlisted as (
      insert into users (service_number, email, last_name, first_name, birth_date, rank_id, unit_id)
      select 70000000 + n, 'queued' || n || '@example.org', 'Заявник' || to_char(n, 'FM990000'),
        'Іван', '1995-01-01', 2, unit_id
      from reports, generate_series(1, ${count}::int) as n where id = ${reportId} returning *),
    changed as materialized (
      select reports as original, jsonb_build_object(
        'id', gen_random_uuid(), 'user_id', enlisted.id,
        'register_number', register_number || right(service_number, 5),
        'queue_rank', queue_rank + service_number::int - 70000000,
        'search_text', replace(last_name, 'З', 'з') || ' іван ' || service_number,
        'signatory', signatory || jsonb_build_object('lastName', last_name,
          'firstName', first_name, 'patronymic', null, 'serviceNumber', service_number)) as changes
      from reports, enlisted where reports.id = ${reportId}),
    copied as (
      insert into reports select copy.* from changed, jsonb_populate_record(original, changes) as copy
      returning id, user_id)
    insert into report_events (report_id, from_status, to_status, actor_id, revision, at)
    select copied.id, from_status, to_status, copied.user_id, revision, at
    from report_events, copied where report_id = ${reportId}`;
}
