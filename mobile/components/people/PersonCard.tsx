import type { PersonItem } from '@companion/core/api/people';
import { dottedDate } from '@companion/core/time/kyiv';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PersonRow } from '@/components/reports/PersonRow';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useOpenItem } from '@/components/ui/TwoPanes';
import { space } from '@/constants/theme';
import { personHref } from './links';
import { StopPills } from './StopPills';

interface PersonCardProps {
  person: PersonItem;
  isOpen: boolean;
  showsContract: boolean;
}

export const PersonCard = memo(function PersonCard(props: PersonCardProps): ReactElement {
  const { person, isOpen, showsContract } = props;
  const { t } = useTranslation('people');
  const open = useOpenItem();
  return (
    <Card
      stripe={isOpen ? 'primary' : 'border'}
      style={styles.card}
      onPress={() => open(personHref(person.id))}
    >
      <PersonRow person={person} trailing={<Icon name="chevron-right" tone="muted" />} />
      <StopPills person={person} />
      {showsContract && person.contractEnd && (
        <View style={styles.contract}>
          <Text variant="caption">{t('until', { date: dottedDate(person.contractEnd) })}</Text>
          {person.renewalFiled ? (
            <Pill icon="check" label={t('renewalFiled')} />
          ) : (
            <Pill variant="outline" icon="schedule" label={t('renewalNotFiled')} />
          )}
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingVertical: space.sm },
  contract: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
});
