import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { useOpenQuestion, withdrawQuestion } from '@/lib/services/confirm';
import { useSession } from '@/lib/stores/session';

/** Draws the question that `askToConfirm` has open. */
export function ConfirmHost(): ReactElement | null {
  const { t } = useTranslation();
  const { question } = useOpenQuestion();
  const userId = useSession(({ user }) => user?.id);
  // Other dialogs close with their screens at a sign-out. This one stands outside them all.
  useEffect(() => withdrawQuestion, [userId]);
  if (!question) return null;
  const { title, message, confirmLabel, cancelLabel, destructive, answer } = question;
  return (
    <Dialog title={title} onDismiss={() => answer(false)}>
      {message ? <Text>{message}</Text> : null}
      <Button
        variant={destructive ? 'danger' : 'solid'}
        label={confirmLabel}
        onPress={() => answer(true)}
      />
      <Button variant="outline" label={cancelLabel ?? t('cancel')} onPress={() => answer(false)} />
    </Dialog>
  );
}
