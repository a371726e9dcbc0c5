import type { Person } from '@companion/core/api/people';
import { dottedDate } from '@companion/core/time/kyiv';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useWording } from '@/components/reports/wording';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { IconButton } from '@/components/ui/IconButton';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { FieldForm } from '@/lib/schemas/personForms';
import { openForm } from './links';

interface RecordSectionProps {
  person: Person;
  editable: boolean;
}

export function RecordSection({ person, editable }: RecordSectionProps): ReactElement {
  const { t } = useTranslation('people');
  const { rank } = useWording();
  const { contractEnd, document, defenderId } = person;
  const contract = person.contractOpenEnded
    ? t('contract.open')
    : contractEnd && dottedDate(contractEnd);
  const personal = person.suspended ? 'suspended' : 'valid';
  const inForce = (status: 'valid' | 'suspended' | 'revoked' | 'expired'): string =>
    status === 'valid' ? t(`status.${person.frozen ? 'frozen' : personal}`) : t(`status.${status}`);
  const defenderIdParts = defenderId && [
    defenderId.number,
    inForce(defenderId.status),
    t('until', { date: dottedDate(defenderId.validUntil) }),
  ];
  const rows: { label: string; value?: string | null; form?: FieldForm }[] = [
    { label: t('fullName'), value: person.fullName, form: 'name' },
    { label: t('field.rankId'), value: rank(person.rankId), form: 'rank' },
    { label: t('field.position'), value: person.position, form: 'position' },
    { label: t('field.email'), value: person.email ?? t('noAddress'), form: 'email' },
    { label: t('field.contractEnd'), value: contract, form: 'contract' },
    { label: t('field.photo'), value: person.portrait && t('hasPhoto'), form: 'photo' },
    { label: t('birthDate'), value: dottedDate(person.birthDate) },
    { label: t('document'), value: document && inForce(document) },
    { label: t('defenderId'), value: defenderIdParts?.join(' · ') },
  ];

  return (
    <Section title={t('record')}>
      <Card>
        {rows.map(({ label, value, form }) => (
          <View key={label} style={styles.row}>
            <View style={styles.detail}>
              <DetailRow label={label} value={value ?? t('none')} />
            </View>
            {editable && form && (
              <IconButton
                icon="edit"
                tone="muted"
                label={t(`forms.${form}.title`)}
                onPress={() => openForm(person.id, form)}
              />
            )}
          </View>
        ))}
      </Card>
      <Text variant="caption" tone="muted">
        {t('operatorOnly')}
      </Text>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  detail: { flex: 1 },
});
