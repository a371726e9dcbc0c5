import type { Device } from '@companion/core/api/account';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { MissingData, StaleNotice } from '@/components/ui/QueryStates';
import { Section } from '@/components/ui/Section';
import { errorMessage } from '@/lib/api/errors';
import { useDevices, useRemoveDevice } from '@/lib/hooks/account/useDevices';
import { askToConfirm } from '@/lib/services/confirm';
import { feedback } from '@/lib/services/feedback';
import { formatDateTime } from '@/lib/utils/dates';

function DeviceRow({ device }: { device: Device }): ReactElement {
  const { t } = useTranslation('account');
  const removal = useRemoveDevice();
  const name = device.name ?? t('devices.unnamed');

  const remove = async () => {
    const agreed = await askToConfirm({
      title: t('devices.removeTitle', { name }),
      message: t('devices.removeMessage'),
      confirmLabel: t('devices.remove'),
      destructive: true,
    });
    if (!agreed) return;
    await removal.mutateAsync(device.id).then(
      () => feedback.success(t('devices.removed')),
      (error: unknown) => feedback.error(errorMessage(error)),
    );
  };

  if (device.current) {
    return <ListRow icon="smartphone" title={name} subtitle={t('settings.thisDevice')} />;
  }
  return (
    <ListRow
      icon="devices"
      title={name}
      subtitle={t('devices.times', {
        signedIn: formatDateTime(device.signedInAt),
        lastUsed: formatDateTime(device.lastUsedAt),
      })}
      trailing={
        <IconButton
          icon="delete-outline"
          tone="danger"
          label={t('devices.removeNamed', { name })}
          disabled={removal.isPending}
          onPress={() => void remove()}
        />
      }
    />
  );
}

export function DeviceList(): ReactElement {
  const { t } = useTranslation('account');
  const devices = useDevices();
  return (
    <Section title={t('devices.title')}>
      <StaleNotice query={devices} />
      <Card>
        {devices.data?.map((device) => <DeviceRow key={device.id} device={device} />) ?? (
          <MissingData query={devices} />
        )}
      </Card>
    </Section>
  );
}
