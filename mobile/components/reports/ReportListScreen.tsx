import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListPage } from '@/components/ui/ListPage';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useOwnReports } from '@/lib/hooks/reports/useOwnReports';
import type { ReportEntry, Stage } from '@/lib/services/reports/entries';
import { useUser } from '@/lib/stores/session';
import { MyContract } from './MyContract';
import { ReportCard } from './ReportCard';
import { useWording } from './wording';

function withHeadings(entries: ReportEntry[]): (ReportEntry | Stage)[] {
  return entries.flatMap((entry, index) =>
    entry.stage === entries[index - 1]?.stage ? [entry] : [entry.stage, entry],
  );
}

export function ReportListScreen(): ReactElement {
  const { t } = useTranslation(['reports', 'queue']);
  const words = useWording();
  const { role } = useUser();
  const reports = useOwnReports();
  // Only the server can tell that there are none.
  const known = reports.dataUpdatedAt > 0 || Boolean(reports.data?.length);
  const query = known ? reports : { ...reports, data: undefined };

  return (
    <ListPage
      title={t('title')}
      leading="menu"
      query={query}
      items={withHeadings(query.data ?? [])}
      keyOf={(item) => (typeof item === 'string' ? item : item.id)}
      renderItem={(item) =>
        typeof item === 'string' ? (
          <Section title={words.stage(item)} />
        ) : (
          <ReportCard entry={item} />
        )
      }
      above={
        <>
          <MyContract />
          {role === 'reviewer' && (
            <Card>
              <ListRow
                icon="fact-check"
                title={t('queue:title')}
                subtitle={t('queue:linkHint')}
                onPress={() => router.push('/queue')}
              />
            </Card>
          )}
        </>
      }
      empty={<EmptyState icon="description" title={t('empty')} message={t('emptyHint')} />}
      footer={<Button icon="add" label={t('new')} onPress={() => router.push('/reports/new')} />}
    />
  );
}
