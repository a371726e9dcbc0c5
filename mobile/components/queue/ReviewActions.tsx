import type { Report } from '@companion/core/api/reports';
import { REFUSALS } from '@companion/core/reports/refusals';
import { DECISIONS, type Decision } from '@companion/core/reports/transitions';
import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLeaveGuard } from '@/components/forms/useLeaveGuard';
import { useWording } from '@/components/reports/wording';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { errorMessage } from '@/lib/api/errors';
import { useReviewStep } from '@/lib/hooks/queue/useReview';
import { feedback } from '@/lib/services/feedback';
import { DecisionDialog } from './DecisionDialog';

const BUTTONS = { approved: 'solid', rejected: 'dangerOutline', returned: 'outline' } as const;

export const showNext = (id: string): void =>
  router.replace({ pathname: '/queue/[id]', params: { id } });

interface ReviewActionsProps {
  report: Report;
  nextId: string | undefined;
}

export function ReviewActions({ report, nextId }: ReviewActionsProps): ReactElement {
  const { t } = useTranslation(['queue', 'reports']);
  const words = useWording();
  const { id, type, status, version, review } = report;
  const opening = useReviewStep(id);
  const deciding = useReviewStep(id);
  const [decision, setDecision] = useState<{ to: Decision; version: number } | null>(null);
  // One for each decision, so that a reason for rejecting is never sent with an approval.
  const [comments, setComments] = useState<Partial<Record<Decision, string>>>({});
  useLeaveGuard(status === 'inReview' && Object.values(comments).some(Boolean));

  // Only the revision that the reviewer opened. One that arrives later waits to be opened too,
  // since opening ends the member's right to withdraw.
  const [versionToOpen] = useState(status === 'submitted' ? version : null);
  const open = opening.mutate;
  useEffect(() => {
    if (versionToOpen !== null) open({ to: 'inReview', version: versionToOpen });
  }, [open, versionToOpen]);

  function decide(comment: string | undefined): void {
    if (!decision) return;
    const onSuccess = () => {
      feedback.success(t(`decision.${decision.to}.done`));
      setDecision(null);
      setComments({});
    };
    deciding.mutate({ ...decision, comment }, { onSuccess });
  }

  function actions(): ReactElement {
    if (
      status === 'submitted' &&
      !opening.isPending &&
      (opening.error || version !== versionToOpen)
    ) {
      return (
        <>
          <Text role="alert" variant="caption" tone={opening.error ? 'danger' : 'muted'}>
            {opening.error ? errorMessage(opening.error) : REFUSALS.staleVersion[words.language]}
          </Text>
          <Button label={t('startReview')} onPress={() => open({ to: 'inReview', version })} />
        </>
      );
    }
    if (status === 'submitted' || status === 'inReview') {
      return (
        <View style={styles.decisions}>
          {[...DECISIONS].reverse().map((to) => (
            <Button
              key={to}
              variant={BUTTONS[to]}
              label={t(`decision.${to}.action`)}
              disabled={status !== 'inReview'}
              style={to === 'approved' ? styles.wide : styles.half}
              onPress={() => {
                deciding.reset();
                setDecision({ to, version });
              }}
            />
          ))}
        </View>
      );
    }
    return nextId ? (
      <Button icon="arrow-forward" label={t('next')} onPress={() => showNext(nextId)} />
    ) : (
      <Button
        variant="outline"
        label={t('backToQueue')}
        onPress={() => router.dismissTo('/queue')}
      />
    );
  }

  return (
    <>
      {actions()}
      {decision && (
        <DecisionDialog
          decision={decision.to}
          subject={`${review?.member.fullName} · ${words.field('termId', report) ?? t(`reports:type.${type}`)}`}
          comment={comments[decision.to] ?? ''}
          onCommentChange={(comment) => setComments({ ...comments, [decision.to]: comment })}
          busy={deciding.isPending}
          failure={deciding.error}
          onConfirm={decide}
          onDismiss={() => setDecision(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  decisions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  half: { flexGrow: 1, flexBasis: 130 },
  wide: { flexGrow: 1, flexBasis: 240 },
});
