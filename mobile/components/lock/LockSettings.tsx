import { LOCK_AFTER_MINUTES } from '@companion/core/account/lock';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { errorMessage } from '@/lib/api/errors';
import { hasBiometrics } from '@/lib/device/biometrics';
import { feedback } from '@/lib/services/feedback';
import { allowBiometrics } from '@/lib/services/lock/pin';
import { useLock, type PinRecord } from '@/lib/stores/lock';
import { AskPin } from './AskPin';
import { ChoosePin } from './ChoosePin';
import { PinSetup } from './PinSetup';

function PinChoices({ pin }: { pin: PinRecord }): ReactElement {
  const { t } = useTranslation(['lock', 'common']);
  const [step, setStep] = useState<'beforeChange' | 'newPin' | 'beforeBiometrics'>();
  // Never fresh, so it is read again on the way back from the system's settings.
  const sensor = useQuery({ queryKey: ['biometrics'], queryFn: hasBiometrics, staleTime: 0 });
  const allowing = useMutation({
    mutationFn: allowBiometrics,
    onError: (error) => feedback.error(errorMessage(error)),
  });

  const close = () => setStep(undefined);
  const goOn = () => {
    if (step === 'beforeChange') return setStep('newPin');
    close();
    allowing.mutate(true);
  };

  return (
    <>
      <ListRow
        icon="lock-outline"
        title={t('change')}
        subtitle={t('whenAsked', { minutes: LOCK_AFTER_MINUTES })}
        onPress={() => setStep('beforeChange')}
      />
      {(sensor.data || pin.biometrics) && (
        <SwitchRow
          icon="fingerprint"
          title={t('biometrics.title')}
          subtitle={t('biometrics.hint')}
          value={pin.biometrics}
          onChange={(on) => (on ? setStep('beforeBiometrics') : allowing.mutate(false))}
        />
      )}
      {step && (
        <Dialog
          title={t(step === 'beforeBiometrics' ? 'biometrics.title' : 'change')}
          onDismiss={close}
        >
          {step === 'newPin' ? (
            <ChoosePin onChosen={close} />
          ) : (
            <AskPin label={t('enterPresent')} onRight={goOn} />
          )}
          <Button variant="outline" label={t('common:cancel')} onPress={close} />
        </Dialog>
      )}
    </>
  );
}

export function LockSettings(): ReactElement {
  const { t } = useTranslation('lock');
  const pin = useLock((lock) => lock.pin);
  return (
    <Section title={t('title')}>
      <Card>{pin ? <PinChoices pin={pin} /> : <PinSetup autoFocus={false} />}</Card>
    </Section>
  );
}
