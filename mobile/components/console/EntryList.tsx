import type { EditorResource } from '@companion/core/api/editing';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { ListPage } from '@/components/ui/ListPage';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { useRows } from '@/lib/hooks/console/useEntries';
import { itemsOf } from '@/lib/utils/paging';
import { RESOURCES } from './registry';

export function EntryList<Name extends EditorResource>(props: { name: Name }): ReactElement {
  const { t } = useTranslation('console');
  const name: EditorResource = props.name;
  const { icon, summarise } = RESOURCES[props.name];
  const query = useRows(props.name);

  return (
    <ListPage
      title={t(`${name}.title`)}
      backTo="/console"
      query={query}
      items={itemsOf(query.data)}
      keyOf={(row) => row.id}
      renderItem={(row) => {
        const { title, detail, status } = summarise(row);
        return (
          <Card onPress={() => router.push(`/console/${name}/${row.id}`)}>
            <ListRow
              title={title}
              subtitle={detail}
              trailing={<Icon name="chevron-right" tone="muted" />}
            />
            {status && <Pill {...status} />}
          </Card>
        );
      }}
      empty={<EmptyState icon={icon} title={t('empty.title')} message={t('empty.message')} />}
      footer={
        <Button
          icon="add"
          label={t(`${name}.new`)}
          onPress={() => router.push(`/console/${name}/new`)}
        />
      }
    />
  );
}
