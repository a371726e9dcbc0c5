import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { errorMessage } from '@/lib/api/errors';
import { eraseSession } from '@/lib/services/account/session';
import { askToConfirm } from '@/lib/services/confirm';
import { feedback } from '@/lib/services/feedback';
import { openStorage } from '@/lib/services/openStorage';

/** Stands in for the form while storage cannot be read. Only the member may decide to erase it. */
export function StorageTrouble({ tooNew }: { tooNew: boolean }): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  // A browser offers no encryption to a page that came over plain HTTP.
  const cause = globalThis.isSecureContext === false ? 'insecure' : tooNew ? 'tooNew' : 'locked';

  const erase = async () => {
    const agreed = await askToConfirm({
      title: t('storage.eraseTitle'),
      message: t('storage.eraseMessage'),
      confirmLabel: t('storage.erase'),
      destructive: true,
    });
    if (agreed) await eraseSession().catch((error: unknown) => feedback.error(errorMessage(error)));
  };

  return (
    <EmptyState icon="lock-clock" title={t('storage.title')} message={t(`storage.${cause}`)}>
      {cause !== 'insecure' && (
        <>
          <Button icon="refresh" label={t('common:retry')} onPress={() => void openStorage()} />
          <Button variant="plain" label={t('storage.erase')} onPress={() => void erase()} />
        </>
      )}
    </EmptyState>
  );
}
