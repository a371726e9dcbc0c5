import type { Person } from '@companion/core/api/people';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PersonRow } from '@/components/reports/PersonRow';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Page } from '@/components/ui/Page';
import { Pill } from '@/components/ui/Pill';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useIsDesk } from '@/components/ui/TwoPanes';
import { space } from '@/constants/theme';
import { usePerson } from '@/lib/hooks/people/usePeople';
import { useUser } from '@/lib/stores/session';
import { AccessSection } from './AccessSection';
import { DevicesSection, HistorySection, ReportsSection } from './ActivitySections';
import { Portrait } from './Portrait';
import { ProposalCard } from './ProposalCard';
import { RecordSection } from './RecordSection';
import { StopPills } from './StopPills';

function PersonDetails({ person }: { person: Person }): ReactElement {
  const { t } = useTranslation('people');
  const isOwn = useUser().id === person.id;
  const awaiting = person.proposals.filter(({ state }) => state === 'awaiting');
  const closed = person.proposals.filter(({ state }) => state !== 'awaiting');

  return (
    <>
      <Card style={styles.summary}>
        <Portrait portrait={person.portrait} />
        <View style={styles.words}>
          <PersonRow person={person} />
          {person.role !== 'member' && <Pill label={t(`role.${person.role}`)} />}
          <StopPills person={person} />
          {person.portrait && (
            <Text variant="caption" tone="muted" style={styles.note}>
              {t('asGuardSees')}
            </Text>
          )}
        </View>
      </Card>
      {isOwn && <Banner message={t('ownRecord')} />}
      {!isOwn && !person.secondReviewer && (
        <Banner variant="warning" message={t('noSecondReviewer')} />
      )}
      {awaiting.map((proposal) => (
        <ProposalCard key={proposal.id} proposal={proposal} />
      ))}
      {!isOwn && <AccessSection person={person} />}
      <RecordSection person={person} editable={!isOwn && person.secondReviewer} />
      <DevicesSection person={person} />
      {!isOwn && <ReportsSection person={person} />}
      <HistorySection person={person} />
      {closed.length > 0 && (
        <Section title={t('proposals.closed')}>
          {closed.map((proposal) => (
            <ProposalCard key={proposal.id} proposal={proposal} />
          ))}
        </Section>
      )}
    </>
  );
}

export function PersonScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('people');
  return (
    <Page
      title={t('person')}
      leading={useIsDesk() ? 'none' : 'back'}
      backTo="/people"
      query={usePerson(id)}
    >
      {(person) => <PersonDetails person={person} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row' },
  words: { flex: 1, gap: space.sm },
  note: { marginTop: 'auto' },
});
