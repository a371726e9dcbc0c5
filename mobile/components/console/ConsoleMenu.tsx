import { EDITOR_RESOURCES } from '@companion/core/api/editing';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Page } from '@/components/ui/Page';
import { RESOURCES } from './registry';

export function ConsoleMenu(): ReactElement {
  const { t } = useTranslation('console');
  return (
    <Page title={t('title')}>
      {EDITOR_RESOURCES.map((name) => (
        <Card key={name} onPress={() => router.push(`/console/${name}`)}>
          <ListRow
            icon={RESOURCES[name].icon}
            title={t(`${name}.title`)}
            subtitle={t(`${name}.about`)}
            trailing={<Icon name="chevron-right" tone="muted" />}
          />
        </Card>
      ))}
    </Page>
  );
}
