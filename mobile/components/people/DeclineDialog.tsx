import { declineRequest } from '@companion/core/api/people';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/forms/TextField';
import { useZodForm } from '@/components/forms/useZodForm';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { errorMessage, errorStatus } from '@/lib/api/errors';
import type { useDecline } from '@/lib/hooks/people/usePeople';
import { feedback } from '@/lib/services/feedback';

interface DeclineDialogProps {
  /** It stays mounted while closed, so that a stray dismissal loses no text. */
  open: boolean;
  action: 'decline' | 'withdraw';
  decline: ReturnType<typeof useDecline>;
  onDismiss: () => void;
}

export function DeclineDialog(props: DeclineDialogProps): ReactElement | null {
  const { open, action, decline, onDismiss } = props;
  const { t } = useTranslation(['people', 'common']);
  const { control, handleSubmit } = useZodForm(declineRequest, { reason: '' });
  const submit = handleSubmit(({ reason }) =>
    decline.mutateAsync(reason).then(
      ({ state }) => feedback.success(t(`proposals.state.${state}`)),
      (error: unknown) => {
        // Someone else has decided it, and this dialog goes when the page learns that.
        if (errorStatus(error) === 409) feedback.error(errorMessage(error));
      },
    ),
  );

  if (!open) return null;
  return (
    <Dialog title={t(`proposals.${action}Title`)} onDismiss={onDismiss}>
      <TextField control={control} name="reason" label={t('reason')} multiline />
      {decline.error && <Banner variant="danger" message={errorMessage(decline.error)} />}
      <Button
        variant="danger"
        label={t(`proposals.${action}`)}
        busy={decline.isPending}
        onPress={() => void submit()}
      />
      <Button variant="plain" label={t('common:cancel')} onPress={onDismiss} />
    </Dialog>
  );
}
