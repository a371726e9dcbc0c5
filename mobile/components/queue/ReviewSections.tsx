import type { Review } from '@companion/core/api/reports';
import { changesBetween } from '@companion/core/reports/changes';
import { dottedDate } from '@companion/core/time/kyiv';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OverlapWarning } from '@/components/reports/OverlapWarning';
import { PersonRow } from '@/components/reports/PersonRow';
import { useWording } from '@/components/reports/wording';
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

/** What the member changed between the returned revision and this one. */
export function ChangesSinceReturn({ review: { revisions } }: ReviewProps): ReactElement | null {
  const { t } = useTranslation(['queue', 'reports']);
  const words = useWording();
  const [before, after] = revisions.slice(-2);
  if (!before || !after) return null;
  const changes = changesBetween(before.payload, after.payload);

  return (
    <Section title={t('changes.title')}>
      <Card stripe="primary">
        {changes.length === 0 && <Text>{t('changes.none')}</Text>}
        {changes.map(({ field, ...values }) => {
          // The same term in another version differs only in its conditions.
          const describe = (revision: typeof before) =>
            (values.before === values.after
              ? revision.contract?.term.conditions[words.language]
              : words.field(field, revision)) ?? t('changes.empty');
          return (
            <View key={field}>
              <Text variant="label">{t(`reports:field.${field}`)}</Text>
              <Text tone="muted">{t('changes.before', { value: describe(before) })}</Text>
              <Text selectable>{t('changes.after', { value: describe(after) })}</Text>
            </View>
          );
        })}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  checks: { gap: space.sm },
  check: { flexDirection: 'row', gap: space.sm },
  words: { flex: 1 },
});
