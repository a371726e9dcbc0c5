import { PIN_TRIES, WARN_FROM_WRONG_TRY } from '@companion/core/account/lock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { errorMessage } from '@/lib/api/errors';
import { noteFailure } from '@/lib/device/failures';
import { feedback } from '@/lib/services/feedback';
import { tryPin } from '@/lib/services/lock/pin';
import { useLock } from '@/lib/stores/lock';
import { DemoPin } from './DemoPin';
import { PinField } from './PinField';

/** Every place that asks for the present PIN is this one, so they share the count and the warning. */
export function AskPin({ label, onRight }: { label: string; onRight?: () => void }): ReactElement {
  const { t } = useTranslation('lock');
  const wrongTries = useLock(({ pin }) => pin?.wrongTries ?? 0);
  const fromDemo = useLock(({ pin }) => pin?.fromDemo);
  const [error, setError] = useState<string>();

  const submit = async (pin: string) => {
    setError(undefined);
    try {
      if (await tryPin(pin)) return onRight?.();
      setError(t('wrong'));
    } catch (failure) {
      noteFailure(failure);
      setError(errorMessage(failure));
    }
    feedback.vibrate('error');
  };

  return (
    <>
      <PinField label={label} error={error} onTyped={(pin) => void submit(pin)} />
      {wrongTries >= WARN_FROM_WRONG_TRY && (
        <Banner
          variant="danger"
          title={t('triesLeft', { count: Math.max(PIN_TRIES - wrongTries, 0) })}
          message={t('thenErased')}
        />
      )}
      {fromDemo && <DemoPin onUse={(pin) => void submit(pin)} />}
    </>
  );
}
