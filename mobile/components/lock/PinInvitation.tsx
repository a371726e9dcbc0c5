import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { putOffPin, useLock } from '@/lib/stores/lock';
import { PinSetup } from './PinSetup';

/** Home's request for a PIN. It covers nothing, since the member may be standing at a checkpoint. */
export function PinInvitation(): ReactElement | null {
  const { t } = useTranslation('lock');
  const asks = useLock(({ pin, putOff }) => !pin && !putOff);
  const afterCode = useLock(({ codeAcceptedAt }) => codeAcceptedAt !== null);
  const [walkedAway, setWalkedAway] = useState(false);
  useFocusEffect(useCallback(() => () => setWalkedAway(true), []));
  if (!asks) return null;
  return (
    <Card stripe="primary">
      <ListRow icon="lock-outline" title={t('invite.title')} subtitle={t('invite.message')} />
      <PinSetup autoFocus={afterCode && !walkedAway} />
      <Button variant="plain" label={t('invite.later')} onPress={putOffPin} />
    </Card>
  );
}
