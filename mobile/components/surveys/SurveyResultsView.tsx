import type { SurveyResults } from '@companion/core/api/surveys';
import { SCALE_POINTS } from '@companion/core/surveys/answers';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Columns } from '@/components/content/onDemand';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { MissingData } from '@/components/ui/QueryStates';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useSurveyResults } from '@/lib/hooks/content/useSurveys';
import { useUser } from '@/lib/stores/session';

interface QuestionResultProps {
  question: SurveyResults['questions'][number];
  responseCount: number;
}

function QuestionResult({
  question: { text, kind, options, counts },
  responseCount,
}: QuestionResultProps) {
  const { t } = useTranslation('surveys');
  const most = Math.max(...counts);
  const labels =
    kind === 'scale'
      ? SCALE_POINTS.map((point) => t('point', { point }))
      : options.map((option, index) => `${index + 1}. ${option}`);
  return (
    <Card>
      <Text variant="strong">{text}</Text>
      <View>
        <Columns
          label={t('chart', { question: text })}
          values={counts}
          isMarked={(index) => counts[index] === most}
        />
        <View aria-hidden style={styles.axis}>
          {counts.map((_, index) => (
            <Text key={index} variant="caption" tone="muted" centered style={styles.grow}>
              {index + 1}
            </Text>
          ))}
        </View>
      </View>
      {counts.map((count, index) => (
        <View key={index} style={styles.row}>
          <Text variant="caption" style={styles.grow}>
            {labels[index]}
          </Text>
          <Text variant="label">{`${count} · ${Math.round((count * 100) / responseCount)}%`}</Text>
        </View>
      ))}
    </Card>
  );
}

export function SurveyResultsView({ surveyId }: { surveyId: string }): ReactElement {
  const { t } = useTranslation('surveys');
  const query = useSurveyResults(surveyId);
  const { role } = useUser();
  if (!query.data) return <MissingData query={query} />;
  const { questions, responseCount } = query.data;
  return (
    <>
      <Text tone="muted">{t('responses', { count: responseCount })}</Text>
      {questions.map((question) =>
        question.kind === 'text' ? (
          <Card key={question.id}>
            <ListRow title={question.text} subtitle={t('textPrivate')} />
          </Card>
        ) : (
          <QuestionResult key={question.id} question={question} responseCount={responseCount} />
        ),
      )}
      {role === 'editor' && questions.some(({ kind }) => kind === 'text') && (
        <Button
          variant="outline"
          icon="notes"
          label={t('comments')}
          onPress={() => router.push(`/surveys/comments/${surveyId}`)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: 'row' },
  row: { flexDirection: 'row', gap: space.md },
  grow: { flex: 1 },
});
