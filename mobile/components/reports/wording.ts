import type { Unit } from '@companion/core/api/reports';
import type { Language } from '@companion/core/people/language';
import { findRank } from '@companion/core/people/ranks';
import type { ComparedField } from '@companion/core/reports/changes';
import { formatPhone } from '@companion/core/reports/phone';
import { isRefusal, REFUSALS } from '@companion/core/reports/refusals';
import type { ContractTerm } from '@companion/core/reports/terms';
import { dottedDate } from '@companion/core/time/kyiv';
import { useTranslation } from 'react-i18next';
import type { ReportContent, Standing } from '@/lib/services/reports/entries';
import type { OutboxItem } from '@/lib/stores/outbox';
import { useLanguage } from '@/lib/stores/preferences';

type TermName = Pick<ContractTerm, 'title' | 'months'>;

export const unitLabel = ({ code, name }: Pick<Unit, 'code' | 'name'>): string =>
  `${code} · ${name}`;

export interface Wording {
  language: Language;
  standing(standing: Standing): string;
  rank(rankId: number): string;
  term(term: TermName): string;
  /** One field of a report as people read it, or null when it is empty. */
  field(field: ComparedField, content: Omit<ReportContent, 'type'>): string | null;
  /** In today's language, although it may have been refused in the other. */
  refusal(refusal: NonNullable<OutboxItem['refusal']>): string;
}

export function useWording(): Wording {
  const { t } = useTranslation(['reports', 'common']);
  const language = useLanguage();
  const term = ({ title, months }: TermName) =>
    `${title[language]} · ${t('months', { count: months })}`;

  return {
    language,
    term,
    standing(standing) {
      if (standing === 'pending') return t('common:pendingSending');
      return standing === 'notSent' ? t('common:notSent') : t(`status.${standing}`);
    },
    rank: (rankId) => findRank(rankId)?.[language] ?? '',
    field(field, { payload, contract, requestedUnit }) {
      const value = payload[field];
      if (!value) return null;
      switch (field) {
        case 'termId':
          return contract && term(contract.term);
        case 'startDate':
        case 'leftOn':
          return dottedDate(value);
        case 'targetUnitCode':
        case 'wishedUnitCode':
          return requestedUnit ? unitLabel(requestedUnit) : value;
        case 'phone':
          return formatPhone(value);
        default:
          return value;
      }
    },
    refusal: ({ code, message }) => (isRefusal(code) ? REFUSALS[code][language] : message),
  };
}
