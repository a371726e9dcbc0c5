import type { Review } from '@companion/core/api/reports';
import { dottedDate } from '@companion/core/time/kyiv';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OverlapWarning } from '@/components/reports/OverlapWarning';
import { PersonRow } from '@/components/reports/PersonRow';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Icon } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';

interface ReviewProps {
  review: Review;
}

export function MemberCard({ review }: ReviewProps): ReactElement {
  const { t } = useTranslation(['queue', 'reports']);
  const { member, overlaps, termOutdated } = review;
  return (
    <>
      <Card>
        <PersonRow person={member} />
        {member.position ? (
          <DetailRow label={t('reports:record.position')} value={member.position} />
        ) : null}
        <DetailRow label={t('birthDate')} value={dottedDate(member.birthDate)} />
        {member.contractEnd ? (
          <DetailRow label={t('contractEnd')} value={dottedDate(member.contractEnd)} />
        ) : null}
        {member.contractOpenEnded && (
          <DetailRow label={t('contract')} value={t('reports:mine.openEnded')} />
        )}
      </Card>
      {member.discharged && <Banner variant="danger" message={t('discharged')} />}
      <OverlapWarning overlaps={overlaps} />
      {termOutdated && <Banner message={t('termOutdated')} />}
    </>
  );
}

export function RuleChecks({ review: { checks } }: ReviewProps): ReactElement | null {
  const { t } = useTranslation('queue');
  if (checks.length === 0) return null;
  return (
    <Section title={t('checks.title')}>
      <Card style={styles.checks}>
        {checks.map(({ rule, passed }) => (
          <View key={rule} style={styles.check}>
            <Icon name={passed ? 'check' : 'close'} size={18} tone={passed ? 'text' : 'danger'} />
            <Text variant="caption" tone={passed ? 'text' : 'danger'} style={styles.words}>
              {t(`checks.${passed ? 'passed' : 'failed'}.${rule}`)}
            </Text>
          </View>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  checks: { gap: space.sm },
  check: { flexDirection: 'row', gap: space.sm },
  words: { flex: 1 },
});
