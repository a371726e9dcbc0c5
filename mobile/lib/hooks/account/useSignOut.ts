import { useTranslation } from 'react-i18next';
import { errorMessage } from '@/lib/api/errors';
import { noteFailure } from '@/lib/device/failures';
import { signOut } from '@/lib/services/account/signOut';
import { askToConfirm } from '@/lib/services/confirm';
import { feedback } from '@/lib/services/feedback';
import { countUnsent } from '@/lib/services/outbox';
import { useConnection } from '@/lib/stores/connection';

/** Says what a sign-out will cost, and signs out if the member agrees. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation('account');
  return async () => {
    // An outbox that cannot be read must not keep anyone from wiping their phone.
    const unsent = (await countUnsent().catch(noteFailure)) ?? 0;
    const warnings = [
      unsent > 0 && t('signOut.unsent', { count: unsent }),
      t('signOut.message'),
      !useConnection.getState().online && t('signOut.offline'),
    ];
    const agreed = await askToConfirm({
      title: t('signOut.title'),
      message: warnings.filter(Boolean).join('\n\n'),
      confirmLabel: t('signOut.action'),
      destructive: true,
    });
    if (agreed) await signOut().catch((error: unknown) => feedback.error(errorMessage(error)));
  };
}
