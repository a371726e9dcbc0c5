import { REFUSALS, type Refusal } from '@companion/core/reports/refusals';
import { MAX_TEXT_LENGTH, tidyText } from '@companion/core/reports/text';
import { needsComment, type Decision } from '@companion/core/reports/transitions';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FieldFrame } from '@/components/forms/FieldFrame';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Icon } from '@/components/ui/Icon';
import { Input } from '@/components/ui/Input';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/constants/theme';
import { errorMessage } from '@/lib/api/errors';
import { makeStyles } from '@/lib/hooks/useTheme';
import { useLanguage } from '@/lib/stores/preferences';

const STOCK_REASONS = {
  approved: [],
  returned: ['phone', 'dates', 'detail'],
  rejected: ['noPost', 'requirements', 'serviceNeeds'],
} as const satisfies Record<Decision, readonly string[]>;

interface DecisionDialogProps {
  decision: Decision;
  /** Whose report, and for what. */
  subject: string;
  comment: string;
  onCommentChange: (comment: string) => void;
  busy: boolean;
  failure: Error | null;
  onConfirm: (comment: string | undefined) => void;
  onDismiss: () => void;
}

function commentRefusal(decision: Decision, comment: string): Refusal | null {
  if (comment.length > MAX_TEXT_LENGTH) return 'textTooLong';
  return needsComment(decision) && !comment ? 'commentRequired' : null;
}

export function DecisionDialog(props: DecisionDialogProps): ReactElement {
  const { decision, subject, comment, onCommentChange, busy, failure, onConfirm, onDismiss } =
    props;
  const { t } = useTranslation(['queue', 'common']);
  const styles = useStyles();
  const language = useLanguage();
  const [tried, setTried] = useState(false);
  const tidy = tidyText(comment);
  const refusal = commentRefusal(decision, tidy);
  const error = tried && refusal ? { message: REFUSALS[refusal][language] } : undefined;

  function confirm(): void {
    setTried(true);
    if (!refusal) onConfirm(tidy || undefined);
  }

  return (
    <Dialog title={t(`decision.${decision}.title`)} onDismiss={onDismiss}>
      <Text variant="caption" tone="muted">
        {`${subject}\n${t(`decision.${decision}.effect`)}`}
      </Text>
      <FieldFrame label={t('comment')} optional={!needsComment(decision)} error={error}>
        <Input
          aria-label={t('comment')}
          multiline
          invalid={error !== undefined}
          value={comment}
          onChangeText={onCommentChange}
        />
      </FieldFrame>
      <View>
        {STOCK_REASONS[decision].map((name) => {
          // The member and the printed report read it, whatever language the reviewer uses.
          const reason = t(`reasons.${name}`, { lng: 'uk' });
          return comment.includes(reason) ? null : (
            <Touchable
              key={name}
              style={styles.reason}
              onPress={() => onCommentChange(`${comment.trim()} ${reason}`.trim())}
            >
              <Icon name="add" size={18} />
              <Text variant="caption" style={styles.words}>
                {t(`reasons.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
      {failure && <Banner variant="danger" message={errorMessage(failure)} />}
      <Button
        variant={decision === 'rejected' ? 'danger' : 'solid'}
        label={t(`decision.${decision}.action`)}
        busy={busy}
        onPress={confirm}
      />
      <Button variant="plain" label={t('common:cancel')} onPress={onDismiss} />
    </Dialog>
  );
}

const useStyles = makeStyles((palette) => ({
  reason: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: palette.borderLight,
  },
  words: { flex: 1 },
}));
