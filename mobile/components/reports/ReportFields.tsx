import { DETAIL_FIELDS } from '@companion/core/reports/changes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { ReportContent } from '@/lib/services/reports/entries';
import { DemoTermsNote } from './DemoTermsNote';
import { TermFacts, TermHeading } from './TermFacts';
import { useWording } from './wording';

/** All that a report says, the same on the confirmation, the member's screen and the reviewer's. */
export function ReportFields({ content }: { content: ReportContent }): ReactElement {
  const { t } = useTranslation('reports');
  const words = useWording();
  const { contract, payload } = content;
  const rows = DETAIL_FIELDS.flatMap((field) => {
    const value = words.field(field, content);
    return value ? [<DetailRow key={field} label={t(`field.${field}`)} value={value} />] : [];
  });

  return (
    <>
      {contract && (
        <Section title={t('field.termId')}>
          <Card>
            <TermHeading contract={contract} />
            <TermFacts contract={contract} />
            <DemoTermsNote />
            <Text variant="caption" tone="muted">
              {t('term.orderDecides')}
            </Text>
          </Card>
        </Section>
      )}
      {rows.length > 0 && (
        <Section title={t('details')}>
          <Card>
            {rows}
            {payload.consent && <DetailRow label={t('field.consent')} value={t('consentGiven')} />}
          </Card>
        </Section>
      )}
    </>
  );
}
