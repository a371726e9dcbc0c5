import { SIGN_IN_CODE_DIGITS, signInRequest } from '@companion/core/api/account';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/forms/TextField';
import { useZodForm } from '@/components/forms/useZodForm';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { errorMessage, errorStatus } from '@/lib/api/errors';
import { beginSignIn, type SignInAttempt } from '@/lib/services/account/signIn';
import { feedback } from '@/lib/services/feedback';
import { DemoMailbox } from './DemoMailbox';

const codeForm = signInRequest.pick({ code: true });

interface CodeStepProps {
  attempt: SignInAttempt;
  isDemo: boolean;
  onResent: (attempt: SignInAttempt) => void;
  onBack: () => void;
}

export function CodeStep({ attempt, isDemo, onResent, onBack }: CodeStepProps): ReactElement {
  const { t } = useTranslation('account');
  const { serviceNumber, email } = attempt;
  const { control, handleSubmit, getValues, setValue, reset } = useZodForm(codeForm, { code: '' });
  const signingIn = useMutation({ mutationFn: attempt.finish, gcTime: 0 });
  const resending = useMutation({
    mutationFn: () => beginSignIn({ serviceNumber, email }),
    gcTime: 0,
    onMutate() {
      signingIn.reset();
      return getValues('code');
    },
    onSuccess(next, _nothing, typed) {
      // The letter before this one may have come meanwhile, and its code still works.
      if (getValues('code') === typed) reset();
      onResent(next);
      feedback.success(t('signIn.resent'));
    },
  });
  const submit = handleSubmit(({ code }) => signingIn.isPending || signingIn.mutate(code));
  const error = signingIn.error ?? resending.error;

  if (errorStatus(signingIn.error) === 404) {
    return (
      <EmptyState
        icon="person-off"
        title={errorMessage(signingIn.error)}
        message={t('signIn.notFoundHint', { serviceNumber, email })}
      >
        <Button variant="outline" label={t('signIn.changeDetails')} onPress={onBack} />
      </EmptyState>
    );
  }

  return (
    <>
      <Text role="heading" aria-level={2} variant="display">
        {t('signIn.codeTitle')}
      </Text>
      <Text tone="muted">{t('signIn.codeSent', { email })}</Text>
      <TextField
        testID="sign-in-code"
        control={control}
        name="code"
        label={t('signIn.code')}
        errorText={t('signIn.codeFormat', { digits: SIGN_IN_CODE_DIGITS })}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        enterKeyHint="go"
        onSubmitEditing={() => void submit()}
      />
      {error && <Banner variant="danger" message={errorMessage(error)} />}
      <Button
        testID="sign-in"
        label={t('signIn.action')}
        busy={signingIn.isPending}
        onPress={() => void submit()}
      />
      {isDemo && (
        <DemoMailbox
          attempt={attempt}
          onUse={(code) => {
            setValue('code', code);
            void submit();
          }}
        />
      )}
      <Button
        variant="plain"
        label={t('signIn.resend')}
        busy={resending.isPending}
        disabled={signingIn.isPending}
        onPress={() => resending.mutate()}
      />
    </>
  );
}
