-- Reports submitted before there were register numbers get theirs in the order of their first
-- submission, in the unit that they were addressed to. The registers go on from there.
WITH submitted AS (
  SELECT reports.id, reports.signatory ->> 'unitCode' AS unit_code, min(events.id) AS first_event,
    extract(year FROM min(events.at) AT TIME ZONE INTERVAL '02:00')::int AS year -- Kyiv at New Year
  FROM reports JOIN report_events AS events ON events.report_id = reports.id
  WHERE events.to_status = 'submitted'
  GROUP BY reports.id
), counted AS (
  SELECT *, row_number() OVER (PARTITION BY unit_code, year ORDER BY first_event) AS number
  FROM submitted
), numbered AS (
  UPDATE reports SET register_number = concat_ws('-', unit_code, year, number)
  FROM counted WHERE reports.id = counted.id
)
INSERT INTO report_registers (unit_id, year, last_number)
SELECT units.id, year, max(number)
FROM counted JOIN units ON units.code = unit_code
GROUP BY units.id, year;
