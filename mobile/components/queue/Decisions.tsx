import type { Report } from '@companion/core/api/reports';
import { may } from '@companion/core/reports/actions';
import { REFUSALS } from '@companion/core/reports/refusals';
import { DECISIONS, isWaiting, type Decision } from '@companion/core/reports/transitions';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLeaveGuard } from '@/components/forms/useLeaveGuard';
import { useWording } from '@/components/reports/wording';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { errorMessage } from '@/lib/api/errors';
import { useDecide, useStartReview } from '@/lib/hooks/queue/useReview';
import { feedback } from '@/lib/services/feedback';
import { DecisionDialog } from './DecisionDialog';
import { useReportNames } from './useReportNames';

const BUTTONS = { approved: 'solid', rejected: 'dangerOutline', returned: 'outline' } as const;

interface DecisionsProps {
  report: Report;
  /** The reviewer came by "Next" or "Skip", and has not chosen this report. */
  passing: boolean;
}

export function Decisions({ report, passing }: DecisionsProps): ReactElement {
  const { t } = useTranslation('queue');
  const { language } = useWording();
  const names = useReportNames(report);
  const { id, status, version } = report;
  const starting = useStartReview(id);
  const deciding = useDecide(id);
  const [decision, setDecision] = useState<{ to: Decision; seen: Report } | null>(null);
  // One for each decision, so that a reason for rejecting is never sent with an approval.
  const [comments, setComments] = useState<Partial<Record<Decision, string>>>({});
  useLeaveGuard(isWaiting(status) && Object.values(comments).some(Boolean));

  // A review ends the member's right to withdraw, so it starts by itself only for the revision that
  // the reviewer chose. One that they pass starts with its decision, and a later one by a button.
  const unopened = may('reviewer', 'startReview', report);
  const [firstSeen] = useState(version);
  const [startsAtOnce] = useState(unopened && !passing);
  const start = starting.mutate;
  useEffect(() => {
    if (startsAtOnce) start(firstSeen);
  }, [start, startsAtOnce, firstSeen]);
  const needsStart = unopened && !starting.isPending && (starting.isError || version !== firstSeen);

  function decide(comment: string | undefined): void {
    if (!decision) return;
    const onSuccess = () => {
      feedback.success(t(`decision.${decision.to}.done`, { report: names.short }));
      setDecision(null);
      setComments({});
    };
    deciding.mutate({ ...decision, comment }, { onSuccess });
  }

  return (
    <>
      {needsStart && (
        <>
          <Text role="alert" variant="caption" tone={starting.error ? 'danger' : 'muted'}>
            {starting.error ? errorMessage(starting.error) : REFUSALS.staleVersion[language]}
          </Text>
          <Button label={t('startReview')} onPress={() => start(version)} />
        </>
      )}
      {isWaiting(status) && !needsStart && (
        <View style={styles.decisions}>
          {[...DECISIONS].reverse().map((to) => (
            <Button
              key={to}
              variant={BUTTONS[to]}
              label={t(`decision.${to}.action`)}
              disabled={!may('reviewer', 'decide', report) && (startsAtOnce || starting.isPending)}
              style={to === 'approved' ? styles.wide : styles.half}
              onPress={() => {
                deciding.reset();
                setDecision({ to, seen: report });
              }}
            />
          ))}
        </View>
      )}
      {decision && (
        <DecisionDialog
          decision={decision.to}
          subject={names.full}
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
