import type { Language } from '@companion/core/people/language';
import { findRank } from '@companion/core/people/ranks';
import type { Held } from '@/lib/stores/documents';

/** From the phone's own table first, so that it follows a change of language with no network. */
export function rankNameOf(fields: Held['fields'], language: Language): string {
  const name = findRank(fields.rankId)?.[language] ?? ('rank' in fields ? fields.rank : '');
  return name.charAt(0).toUpperCase() + name.slice(1);
}
