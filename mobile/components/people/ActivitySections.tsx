import type { HistoryEntry, Person } from '@companion/core/api/people';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TYPE_ICONS } from '@/components/reports/appearance';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { makeStyles } from '@/lib/hooks/useTheme';
import { formatDateTime, formatDay } from '@/lib/utils/dates';
import { Differences } from './Differences';

interface ListSectionProps {
  title: string;
  empty: string;
  children: ReactElement[];
}

function ListSection({ title, empty, children }: ListSectionProps): ReactElement {
  return (
    <Section title={title}>
      <Card>{children.length > 0 ? children : <Text tone="muted">{empty}</Text>}</Card>
    </Section>
  );
}

export function DevicesSection({ person }: { person: Person }): ReactElement {
  const { t } = useTranslation('people', { keyPrefix: 'devices' });
  return (
    <ListSection title={t('title')} empty={t(person.everSignedIn ? 'none' : 'never')}>
      {person.devices.map(({ id, name, signedInAt, lastUsedAt }) => (
        <ListRow
          key={id}
          icon="smartphone"
          title={name || t('unnamed')}
          subtitle={t('used', { since: formatDay(signedInAt), last: formatDateTime(lastUsedAt) })}
        />
      ))}
    </ListSection>
  );
}

export function ReportsSection({ person }: { person: Person }): ReactElement {
  const { t } = useTranslation(['people', 'reports']);
  return (
    <ListSection title={t('reports')} empty={t('noReports')}>
      {person.reports.map(({ id, type, status, updatedAt }) => (
        <ListRow
          key={id}
          icon={TYPE_ICONS[type]}
          title={t(`reports:type.${type}`)}
          subtitle={`${t(`reports:status.${status}`)} · ${formatDay(updatedAt)}`}
          onPress={() => router.push({ pathname: '/queue/[id]', params: { id } })}
        />
      ))}
    </ListSection>
  );
}

function HistoryStep({ entry }: { entry: HistoryEntry }): ReactElement {
  const { t } = useTranslation('people', { keyPrefix: 'history' });
  const styles = useStyles();
  const { at, by, confirmedBy, file, orderNumber, differences } = entry;
  const reason = orderNumber ? t('order', { number: orderNumber }) : entry.reason;
  const origin = [
    formatDateTime(at),
    by ?? (file ? t('import', { file }) : t('operator')),
    ...(confirmedBy ? [t('confirmedBy', { name: confirmedBy })] : []),
  ];
  return (
    <View style={styles.step}>
      <Differences of={differences} />
      {reason ? <Text selectable>{t('reason', { reason })}</Text> : null}
      <Text variant="caption" tone="muted">
        {origin.join(' · ')}
      </Text>
    </View>
  );
}

export function HistorySection({ person }: { person: Person }): ReactElement {
  const { t } = useTranslation('people', { keyPrefix: 'history' });
  return (
    <ListSection title={t('title')} empty={t('empty')}>
      {person.history.map((entry) => (
        <HistoryStep key={entry.id} entry={entry} />
      ))}
    </ListSection>
  );
}

const useStyles = makeStyles((palette) => ({
  step: { gap: 2, paddingLeft: space.md, borderLeftWidth: 2, borderLeftColor: palette.border },
}));
