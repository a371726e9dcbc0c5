import { codeRequest, type CodeRequest } from '@companion/core/api/account';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/forms/TextField';
import { useZodForm } from '@/components/forms/useZodForm';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { errorMessage } from '@/lib/api/errors';
import { awaitCode, beginSignIn, type SignInAttempt } from '@/lib/services/account/signIn';

interface IdentityStepProps {
  initial: CodeRequest;
  onSent: (attempt: SignInAttempt) => void;
}

export function IdentityStep({ initial, onSent }: IdentityStepProps): ReactElement {
  const { t } = useTranslation('account');
  const { control, handleSubmit, setFocus } = useZodForm(codeRequest, initial);
  const sending = useMutation({ mutationFn: beginSignIn, onSuccess: onSent, gcTime: 0 });
  const submit = handleSubmit((request) => sending.isPending || sending.mutate(request));
  const enterCodeInHand = handleSubmit((request) => awaitCode(request).then(onSent));

  return (
    <>
      <Text role="heading" aria-level={2} variant="display">
        {t('signIn.title')}
      </Text>
      <Text tone="muted">{t('signIn.intro')}</Text>
      <TextField
        testID="service-number"
        control={control}
        name="serviceNumber"
        label={t('signIn.serviceNumber')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('email')}
      />
      <TextField
        testID="email"
        control={control}
        name="email"
        label={t('signIn.email')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => void submit()}
      />
      {sending.error && <Banner variant="danger" message={errorMessage(sending.error)} />}
      <Button
        testID="send-code"
        label={t('signIn.sendCode')}
        busy={sending.isPending}
        onPress={() => void submit()}
      />
      <Button variant="plain" label={t('signIn.haveCode')} onPress={() => void enterCodeInHand()} />
    </>
  );
}
