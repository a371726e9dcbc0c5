import { confirmationRequest, SIGN_IN_CODE_DIGITS } from '@companion/core/api/account';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/forms/TextField';
import { useZodForm } from '@/components/forms/useZodForm';
import { DemoMailbox } from '@/components/signIn/DemoMailbox';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { confirmOwnCode, requestOwnCode } from '@/lib/api/account';
import { errorMessage } from '@/lib/api/errors';
import { useIsDemo } from '@/lib/hooks/account/useDemo';
import { feedback } from '@/lib/services/feedback';
import { noteAcceptedCode } from '@/lib/stores/lock';
import { useUser } from '@/lib/stores/session';

/** Has an officer show that the mailbox is theirs, before a PIN that comes later than the sign-in. */
export function MailedCode(): ReactElement {
  const { t } = useTranslation(['account', 'lock']);
  const { email } = useUser();
  const isDemo = useIsDemo();
  const [awaited, setAwaited] = useState(false);
  const { control, handleSubmit } = useZodForm(confirmationRequest, { code: '' });
  const confirming = useMutation({
    mutationFn: confirmOwnCode,
    gcTime: 0,
    onSuccess: noteAcceptedCode,
  });
  const sending = useMutation({
    mutationFn: requestOwnCode,
    onMutate: () => confirming.reset(),
    onSuccess() {
      if (awaited) feedback.success(t('signIn.resent'));
      setAwaited(true);
    },
  });
  const confirm = (code: string) => confirming.isPending || confirming.mutate(code);
  const submit = handleSubmit(({ code }) => confirm(code));
  const error = confirming.error ?? sending.error;

  return (
    <>
      <Text tone="muted">{awaited ? t('lock:codeSent', { email }) : t('lock:codeFirst')}</Text>
      {awaited && (
        <TextField
          control={control}
          name="code"
          label={t('signIn.code')}
          errorText={t('signIn.codeFormat', { digits: SIGN_IN_CODE_DIGITS })}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          onSubmitEditing={() => void submit()}
        />
      )}
      {error && <Banner variant="danger" message={errorMessage(error)} />}
      {awaited && (
        <Button
          label={t('lock:confirmCode')}
          busy={confirming.isPending}
          onPress={() => void submit()}
        />
      )}
      {isDemo && sending.isSuccess && (
        <DemoMailbox attempt={{ email, startedAt: sending.submittedAt }} onUse={confirm} />
      )}
      <Button
        variant={awaited ? 'plain' : 'solid'}
        label={t(awaited ? 'signIn.resend' : 'signIn.sendCode')}
        busy={sending.isPending}
        onPress={() => sending.mutate()}
      />
      {!awaited && (
        <Button variant="outline" label={t('signIn.haveCode')} onPress={() => setAwaited(true)} />
      )}
    </>
  );
}
