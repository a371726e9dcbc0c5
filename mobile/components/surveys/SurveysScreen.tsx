import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListPage } from '@/components/ui/ListPage';
import type { SurveyFilter } from '@/lib/api/surveys';
import { useSurveys, useUnsentAnswers } from '@/lib/hooks/content/useSurveys';
import { RefusedAnswers } from './RefusedAnswers';
import { SurveyCard } from './SurveyCard';

const FILTERS: SurveyFilter[] = ['open', 'closed'];

export function SurveysScreen(): ReactElement {
  const { t } = useTranslation('surveys');
  const [filter, setFilter] = useState<SurveyFilter>('open');
  const query = useSurveys(filter);
  const surveys = query.data ?? [];
  // A survey that closed or was deleted before its answers arrived has no card to say so.
  const refused = useUnsentAnswers().items.filter(
    ({ id, refusal }) => refusal && !surveys.some((survey) => survey.id === id),
  );

  return (
    <ListPage
      title={t('title')}
      query={query}
      items={surveys}
      keyOf={(survey) => survey.id}
      renderItem={(survey) => <SurveyCard survey={survey} />}
      above={
        <>
          <ChipGroup
            label={t('title')}
            options={FILTERS.map((value) => ({ value, label: t(`filters.${value}`) }))}
            value={filter}
            onChange={setFilter}
          />
          {refused.map((item) => (
            <RefusedAnswers key={item.id} item={item} />
          ))}
        </>
      }
      empty={<EmptyState icon="poll" title={t(`empty.${filter}`)} message={t('empty.hint')} />}
    />
  );
}
