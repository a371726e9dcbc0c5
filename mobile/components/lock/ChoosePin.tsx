import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { errorMessage } from '@/lib/api/errors';
import { useIsDemo } from '@/lib/hooks/account/useDemo';
import { feedback } from '@/lib/services/feedback';
import { choosePin } from '@/lib/services/lock/pin';
import { DemoPin } from './DemoPin';
import { PinField } from './PinField';

interface ChoosePinProps {
  autoFocus?: boolean;
  onChosen?: () => void;
}

export function ChoosePin({ autoFocus, onChosen }: ChoosePinProps): ReactElement {
  const { t } = useTranslation('lock');
  const isDemo = useIsDemo();
  const [first, setFirst] = useState<string>();
  const [error, setError] = useState<string>();

  const startOver = (why: string) => {
    feedback.vibrate('error');
    setFirst(undefined);
    setError(why);
  };
  const saving = useMutation({
    mutationFn: (choice: Parameters<typeof choosePin>) => choosePin(...choice),
    gcTime: 0,
    onError: (failure) => startOver(errorMessage(failure)),
    onSuccess(saved) {
      if (!saved) return;
      feedback.success(t('saved'));
      onChosen?.();
    },
  });

  const take = (pin: string) => {
    setError(undefined);
    if (!first) setFirst(pin);
    else if (pin === first) saving.mutate([pin]);
    else startOver(t('mismatch'));
  };

  return (
    <>
      <PinField
        label={t(first ? 'repeat' : 'choose')}
        error={error}
        autoFocus={autoFocus}
        onTyped={take}
      />
      {isDemo && <DemoPin onUse={(pin) => saving.mutate([pin, { fromDemo: true }])} />}
    </>
  );
}
