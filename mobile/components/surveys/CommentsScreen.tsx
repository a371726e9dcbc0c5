import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListPage } from '@/components/ui/ListPage';
import { useSurvey, useSurveyComments } from '@/lib/hooks/content/useSurveys';
import { itemsOf } from '@/lib/utils/paging';

/** A closed survey's free text, which the server gives to editors only. */
export function CommentsScreen(): ReactElement {
  const { t } = useTranslation('surveys');
  const { id } = useLocalSearchParams<{ id: string }>();
  const questions = useSurvey(id).data?.questions;
  const comments = useSurveyComments(id);
  return (
    <ListPage
      title={t('comments')}
      backTo={`/surveys/${id}`}
      query={comments}
      items={itemsOf(comments.data).map((comment, place) => ({ ...comment, place }))}
      keyOf={({ place }) => String(place)}
      renderItem={({ questionId, text }) => (
        <Card>
          <DetailRow
            label={questions?.find((question) => question.id === questionId)?.text ?? ''}
            value={text}
          />
        </Card>
      )}
      empty={<EmptyState icon="notes" title={t('noComments')} />}
    />
  );
}
