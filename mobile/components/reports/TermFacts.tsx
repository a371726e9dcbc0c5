import type { AgreedContract } from '@companion/core/reports/terms';
import { dottedDate } from '@companion/core/time/kyiv';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { makeStyles } from '@/lib/hooks/useTheme';
import { useLanguage } from '@/lib/stores/preferences';

interface TermFactsProps {
  contract: AgreedContract;
  muted?: boolean;
}

export function TermHeading({ contract: { term }, muted }: TermFactsProps): ReactElement {
  const { t } = useTranslation('reports');
  const styles = useStyles();
  const language = useLanguage();
  const tone = muted ? 'muted' : 'text';
  return (
    <View style={styles.heading}>
      <Text variant="title" tone={tone}>
        {t('months', { count: term.months })}
      </Text>
      <Text variant="strong" tone={tone}>
        {term.title[language]}
      </Text>
    </View>
  );
}

/** A term's conditions and figures, in the same places on every card so that they can be compared. */
export function TermFacts({ contract, muted }: TermFactsProps): ReactElement {
  const { t } = useTranslation('reports');
  const styles = useStyles();
  const language = useLanguage();
  const { term, expectedStart, expectedEnd } = contract;
  const tone = muted ? 'muted' : 'text';
  const deferral = term.minDeferralMonths;
  const facts = [
    [t('term.start'), dottedDate(expectedStart)],
    [t('term.end'), dottedDate(expectedEnd)],
    [t('term.deferral'), deferral ? t('term.atLeast', { count: deferral }) : t('term.noDeferral')],
  ];

  return (
    <>
      <Text tone={tone}>{term.conditions[language]}</Text>
      <View style={styles.facts}>
        {facts.map(([label, value]) => (
          <View key={label} style={styles.fact}>
            <Text variant="caption" tone="muted" style={styles.label}>
              {label}
            </Text>
            <Text variant="label" tone={tone} style={styles.value}>
              {value}
            </Text>
          </View>
        ))}
      </View>
    </>
  );
}

const useStyles = makeStyles((palette) => ({
  heading: { flexShrink: 1, flexGrow: 1 },
  facts: {
    gap: space.xs,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: palette.borderLight,
  },
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.sm,
  },
  label: { flexShrink: 1 },
  value: { marginLeft: 'auto' },
}));
