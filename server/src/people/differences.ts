import type { Difference, PersonChange } from '@companion/core/api/people';
import { flagsSetBy } from '@companion/core/people/statusChange';
import { toSnakeCase } from 'drizzle-orm/casing';
import { contractEndOf } from '../records/amendRecord';
import type { ServiceRecord } from '../records/lockRecord';
import type { Premises } from './tables';

type Field = Difference['field'];
type Values = Partial<Record<Field, string | number | boolean | null>>;

function valuesSetBy(change: PersonChange): Values {
  const flags = flagsSetBy(change);
  return Object.keys(flags).length > 0 ? flags : (change as Values);
}

/** Those of the new values that are not the old ones. */
export function differencesBetween(old: Values, wanted: Values): Difference[] {
  return (Object.keys(wanted) as Field[])
    .map((field) => ({
      field,
      from: old[field]?.toString() ?? null,
      to: wanted[field]?.toString() ?? null,
    }))
    .filter(({ from, to }) => from !== to);
}

export function differencesOf(person: ServiceRecord, change: PersonChange): Difference[] {
  return differencesBetween({ ...person, contractEnd: contractEndOf(person) }, valuesSetBy(change));
}

/** The author keeps their powers, the person stays in the unit, and the fields stay as they are. */
export function premisesOf(
  proposer: ServiceRecord,
  person: ServiceRecord,
  change: PersonChange,
): Premises {
  const fields = Object.keys(valuesSetBy(change));
  if ('contractEnd' in change) fields.push('contractOpenEnded');
  return {
    [proposer.id]: columnsOf(proposer, ['unitId', 'dischargedAt', 'role', 'suspended', 'frozen']),
    [person.id]: columnsOf(person, ['unitId', 'dischargedAt', ...fields]),
  };
}

function columnsOf(record: ServiceRecord, fields: string[]): Premises[string] {
  const chosen = Object.entries(record).filter(([field]) => fields.includes(field));
  return Object.fromEntries(chosen.map(([field, value]) => [toSnakeCase(field), value]));
}
