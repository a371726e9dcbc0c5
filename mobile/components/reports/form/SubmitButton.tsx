import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '@/components/ui/Button';

const DOUBLE_TAP_MS = 500;

/** It appears where "Continue" was, so it sits out the second half of a double tap. */
export function SubmitButton({ disabled, onPress }: Omit<ButtonProps, 'label'>): ReactElement {
  const { t } = useTranslation('reports');
  const [armed, setArmed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setArmed(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Button icon="send" label={t('form.submit')} disabled={disabled || !armed} onPress={onPress} />
  );
}
