import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { feedback } from '@/lib/services/feedback';

export function CodeDialog({ code, onClose }: { code: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation(['benefits', 'common']);
  // A toast would be hidden under the dialog, so the button itself tells the outcome.
  const [label, setLabel] = useState<'copy' | 'copied' | 'copyFailed'>('copy');

  const copy = async () => {
    const copied = await setStringAsync(code).catch(() => false);
    feedback.vibrate(copied ? 'success' : 'error');
    setLabel(copied ? 'copied' : 'copyFailed');
  };

  return (
    <Dialog title={t('yourCode')} onDismiss={onClose}>
      <Text selectable centered variant="headline" testID="offer-code">
        {code}
      </Text>
      <Text variant="caption" tone="muted">
        {t('codeHint')}
      </Text>
      <Button
        icon={label === 'copied' ? 'check' : 'content-copy'}
        label={t(label)}
        onPress={copy}
      />
      <Button variant="outline" label={t('common:close')} onPress={onClose} />
    </Dialog>
  );
}
