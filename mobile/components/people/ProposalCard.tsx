import type { Proposal } from '@companion/core/api/people';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { errorMessage } from '@/lib/api/errors';
import { useConfirmation, useDecline } from '@/lib/hooks/people/usePeople';
import { askToConfirm } from '@/lib/services/confirm';
import { feedback } from '@/lib/services/feedback';
import { useUser } from '@/lib/stores/session';
import { formatDateTime } from '@/lib/utils/dates';
import { DeclineDialog } from './DeclineDialog';
import { Differences } from './Differences';

const STATE_ICONS = {
  awaiting: 'hourglass-empty',
  applied: 'check-circle',
  declined: 'cancel',
  withdrawn: 'undo',
  lapsed: 'timer-off',
} as const;

interface ProposalCardProps {
  proposal: Proposal;
  /** Whom it concerns, where the page does not say. */
  heading?: ReactNode;
}

export function ProposalCard({ proposal, heading }: ProposalCardProps): ReactElement {
  const { t } = useTranslation('people', { keyPrefix: 'proposals' });
  const confirmation = useConfirmation(proposal.id);
  const decline = useDecline(proposal.id);
  const [declining, setDeclining] = useState(false);
  const isOwn = useUser().id === proposal.proposer.id;
  const refusal = isOwn ? 'withdraw' : 'decline';
  // The signal may be gone before the list is fetched again.
  const { state } = confirmation.data ?? decline.data ?? proposal;
  const awaiting = state === 'awaiting';

  async function confirm(): Promise<void> {
    const name = proposal.person.fullName;
    const question = { title: t('confirmTitle'), message: name, confirmLabel: t('confirm') };
    if (!(await askToConfirm(question))) return;
    await confirmation.mutateAsync().then(
      () => feedback.success(t('confirmed', { name })),
      (error: unknown) => feedback.error(errorMessage(error)),
    );
  }

  return (
    <Card stripe={awaiting ? 'primary' : 'border'}>
      {heading}
      <Pill
        variant={awaiting ? 'outline' : 'quiet'}
        icon={STATE_ICONS[state]}
        label={t(`state.${state}`)}
      />
      <Differences of={proposal.differences} />
      {awaiting && proposal.warning && <Banner variant="warning" message={t(proposal.warning)} />}
      <View>
        <DetailRow label={t('reason')} value={proposal.reason} />
        <Text variant="caption" tone="muted">
          {`${proposal.proposer.fullName} · ${formatDateTime(proposal.proposedAt)}`}
        </Text>
      </View>
      {proposal.comment && <DetailRow label={t('comment')} value={proposal.comment} />}
      {awaiting && (
        <View style={styles.actions}>
          <Button
            variant="outline"
            style={styles.action}
            label={t(refusal)}
            disabled={confirmation.isPending}
            onPress={() => setDeclining(true)}
          />
          {!isOwn && (
            <Button
              style={styles.action}
              label={t('confirm')}
              busy={confirmation.isPending}
              onPress={() => void confirm()}
            />
          )}
        </View>
      )}
      <DeclineDialog
        open={declining && awaiting}
        action={refusal}
        decline={decline}
        onDismiss={() => setDeclining(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1 },
});
