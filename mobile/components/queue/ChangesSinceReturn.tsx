import type { Revision } from '@companion/core/api/reports';
import { LANGUAGES, type Language } from '@companion/core/people/language';
import {
  changesBetween,
  termChangesBetween,
  type AgreedTermField,
} from '@companion/core/reports/changes';
import type { ContractTerm } from '@companion/core/reports/terms';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useWording } from '@/components/reports/wording';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';

interface Change {
  label: string;
  /** Before and after. */
  values: (string | null)[];
}

function useTermChanges(before?: ContractTerm, after?: ContractTerm): Change[] {
  const { t } = useTranslation(['queue', 'reports']);
  const words = useWording();
  if (!before || !after) return [];

  function describe(term: ContractTerm, field: AgreedTermField, language: Language): string | null {
    switch (field) {
      case 'title':
      case 'conditions':
        return term[field][language];
      case 'months':
      case 'minDeferralMonths':
        return t('reports:months', { count: term[field] });
      case 'rankCategories':
        return term[field].map((category) => t(`changes.categories.${category}`)).join(', ');
      default:
        return term[field]?.toString() ?? null;
    }
  }

  return termChangesBetween(before, after).map((field) => {
    // A text may have been reworded only in the language that the reviewer is not using.
    const readings = [words.language, ...LANGUAGES].map((language) =>
      [before, after].map((term) => describe(term, field, language)),
    );
    const values = readings.find(([was, now]) => was !== now) ?? [];
    return { label: t(`changes.term.${field}`), values };
  });
}

/** What the member changed between the returned revision and this one. */
export function ChangesSinceReturn({ revisions }: { revisions: Revision[] }): ReactElement | null {
  const { t } = useTranslation(['queue', 'reports']);
  const words = useWording();
  const [before, after] = revisions.slice(-2);
  const ofTerm = useTermChanges(before?.contract?.term, after?.contract?.term);
  if (!before || !after) return null;
  const changes = [
    ...ofTerm,
    ...changesBetween(before.payload, after.payload).map((field) => ({
      label: t(`reports:field.${field}`),
      values: [before, after].map((revision) => words.field(field, revision)),
    })),
  ];

  return (
    <Section title={t('changes.title')}>
      <Card stripe="primary">
        {changes.length === 0 && <Text>{t('changes.none')}</Text>}
        {changes.map(({ label, values: [was, now] }) => (
          <View key={label}>
            <Text variant="label">{label}</Text>
            <Text tone="muted">{t('changes.before', { value: was ?? t('changes.empty') })}</Text>
            <Text selectable>{t('changes.after', { value: now ?? t('changes.empty') })}</Text>
          </View>
        ))}
      </Card>
    </Section>
  );
}
