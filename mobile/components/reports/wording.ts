import type { Unit } from '@companion/core/api/reports';
import type { Language } from '@companion/core/people/language';
import { findRank } from '@companion/core/people/ranks';
import type { DetailField } from '@companion/core/reports/changes';
import type { ContractOrder } from '@companion/core/reports/order';
import { formatPhone } from '@companion/core/reports/phone';
import { isRefusal, REFUSALS } from '@companion/core/reports/refusals';
import type { ContractTerm } from '@companion/core/reports/terms';
import { dottedDate } from '@companion/core/time/kyiv';
import { useTranslation } from 'react-i18next';
import type { ReportContent, Stage } from '@/lib/services/reports/entries';
import type { OutboxItem } from '@/lib/stores/outbox';
import { useLanguage } from '@/lib/stores/preferences';

type TermName = Pick<ContractTerm, 'title' | 'months'>;

export const unitLabel = ({ code, name }: Pick<Unit, 'code' | 'name'>): string =>
  `${code} · ${name}`;

export interface Wording {
  language: Language;
  stage(stage: Stage): string;
  rank(rankId: number): string;
  term(term: TermName): string;
  order(order: ContractOrder): { name: string; period: string };
  /** One field of a report as people read it, or null when it is empty. */
  field(field: 'termId' | DetailField, content: Omit<ReportContent, 'type'>): string | null;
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
    stage(stage) {
      if (stage === 'kept') return t('kept.stage');
      if (stage === 'pending') return t('common:pendingSending');
      return stage === 'notSent' ? t('common:notSent') : t(`status.${stage}`);
    },
    rank: (rankId) => findRank(rankId)?.[language] ?? '',
    order: ({ number, date, start, end }) => ({
      name: t('order.name', { number, date: dottedDate(date) }),
      period: t('order.period', { start: dottedDate(start), end: dottedDate(end) }),
    }),
    field(field, { payload, contract, requestedUnit }) {
      const value = payload[field];
      if (!value) return null;
      switch (field) {
        case 'termId':
          return contract && term(contract.term);
        case 'startDate':
          return contract && value < contract.expectedStart
            ? t('term.startPassed', { date: dottedDate(value) })
            : dottedDate(value);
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
