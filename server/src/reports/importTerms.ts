import { isDeepStrictEqual } from 'node:util';
import { RANK_CATEGORIES } from '@companion/core/people/ranks';
import { termChangesBetween } from '@companion/core/reports/changes';
import type { ContractTerm } from '@companion/core/reports/terms';
import { tidyText } from '@companion/core/reports/text';
import { textField } from '@companion/core/text/field';
import { z } from 'zod';
import { faultsOf, rowOf } from '../imports/faults';
import { readJsonArray } from '../imports/json';
import type { Importer, ImportRun } from '../imports/run';
import { contractTerms } from './tables';

const MAX_MONTHS = 240;
const BAD_ID = 'must be up to 64 letters, digits, dots and dashes';

// An editor that swaps one kind of space for another must not make members agree again.
const plainText = (text: string): string => tidyText(text).replace(/\p{Zs}/gu, ' ');
const wording = (max: number) => textField(max, { tidy: plainText }).min(1, 'is empty');
const bilingual = (max: number) => z.strictObject({ uk: wording(max), en: wording(max) });
const day = z.iso.date('must be a date written YYYY-MM-DD, or null').nullable().default(null);
const age = z.int().min(16).max(100).nullable().default(null);

const inOrder = <Value extends string | number>(low: Value | null, high: Value | null): boolean =>
  low === null || high === null || low <= high;

// Strict, because a misspelt "maxAge" that was passed over would open a contract to everyone.
const termEntry = z
  .strictObject({
    id: textField(64, { tidy: (id) => id.trim(), tooLong: BAD_ID }).regex(
      /^[\p{L}\p{N}_.-]+$/u,
      BAD_ID,
    ),
    months: z.int().min(1).max(MAX_MONTHS),
    title: bilingual(120),
    conditions: bilingual(10_000),
    active: z.boolean(),
    availableFrom: day,
    availableTo: day,
    rankCategories: z
      .array(z.enum(RANK_CATEGORIES))
      .min(1, 'is empty')
      .overwrite((given) => RANK_CATEGORIES.filter((category) => given.includes(category))),
    minAge: age,
    maxAge: age,
    ageLimit: age,
    minDeferralMonths: z.int().min(0).max(MAX_MONTHS).default(0),
    /** Passed over: the server counts versions. */
    version: z.int().optional(),
  })
  .refine((term) => inOrder(term.availableFrom, term.availableTo), {
    path: ['availableTo'],
    error: 'is before availableFrom',
  })
  .refine((term) => inOrder(term.minAge, term.maxAge), {
    path: ['maxAge'],
    error: 'is below minAge',
  });
type TermEntry = z.infer<typeof termEntry>;

/** Retiring a term or moving its dates asks nobody to agree again. */
function versionFor(entry: TermEntry, stored: ContractTerm | undefined): number {
  if (!stored) return 1;
  return stored.version + (termChangesBetween(stored, entry).length > 0 ? 1 : 0);
}

async function readEntries(run: ImportRun, paths: string[]): Promise<TermEntry[]> {
  const byId = new Map<string, { place: string; entry: TermEntry }[]>();
  for (const path of paths) {
    for (const [index, given] of (await readJsonArray(path, run.encoding)).entries()) {
      const place = rowOf(path, index + 1);
      const { data: entry, error } = termEntry.safeParse(given);
      if (error) run.reject(place, faultsOf(error));
      else byId.set(entry.id, [...(byId.get(entry.id) ?? []), { place, entry }]);
    }
  }
  return [...byId].flatMap(([id, found]) => {
    if (found.length === 1) return found.map(({ entry }) => entry);
    const cause = `"${id}" is given more than once`;
    found.forEach(({ place }) => run.reject(place, [{ column: 'id', cause }]));
    return [];
  });
}

export const termsImporter: Importer = {
  name: 'terms',
  async apply(run, paths) {
    const entries = await readEntries(run, paths);
    const rows = await run.tx.select().from(contractTerms);
    const unlisted = new Map(rows.map(({ id, term }) => [id, term]));
    const counts = { added: 0, changed: 0, unchanged: 0 };
    const notes: string[] = [];

    for (const entry of entries) {
      const stored = unlisted.get(entry.id);
      unlisted.delete(entry.id);
      const term = { ...entry, version: versionFor(entry, stored) };
      if (isDeepStrictEqual(term, stored)) {
        counts.unchanged += 1;
        continue;
      }
      counts[stored ? 'changed' : 'added'] += 1;
      notes.push(describeTerm(term));
      await run.tx
        .insert(contractTerms)
        .values({ id: term.id, term })
        .onConflictDoUpdate({ target: contractTerms.id, set: { term } });
    }

    const kept = [...unlisted.values()].filter((term) => term.active).map((term) => term.id);
    if (kept.length > 0) {
      notes.push(`Left as they were: ${kept.join(', ')}. Retire a term with "active": false.`);
    }
    return { counts, notes };
  },
};

function describeTerm({ id, title, months, version, active }: ContractTerm): string {
  const state = active ? 'active' : 'retired';
  return `  ${id} «${title.uk}»: ${months} months, version ${version}, ${state}`;
}
