import { plusDays } from '@companion/core/reports/calendar';
import { wholeDate } from '@companion/core/reports/payloads';
import { REFUSALS } from '@companion/core/reports/refusals';
import {
  assessTerm,
  isOnOffer,
  MAX_DAYS_TO_START,
  type ContractTerm,
} from '@companion/core/reports/terms';
import { dottedDate } from '@companion/core/time/kyiv';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DateField } from '@/components/forms/DateField';
import { FieldFrame } from '@/components/forms/FieldFrame';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { Section } from '@/components/ui/Section';
import { space } from '@/constants/theme';
import { overlapsFor } from '@/lib/schemas/reportForm';
import { DemoTermsNote } from '../DemoTermsNote';
import { OverlapWarning } from '../OverlapWarning';
import type { StepProps } from './stepProps';
import { TermCard } from './TermCard';

export function TermChoice({ form, context }: StepProps): ReactElement {
  const { t } = useTranslation('reports');
  const { control, setValue } = form;
  const { terms, author, today, language } = context;
  const { field, fieldState } = useController({ control, name: 'termId' });
  const [startDate, termVersion] = useWatch({ control, name: ['startDate', 'termVersion'] });

  const wishedStart = wholeDate(startDate);
  const offers = terms
    .filter((term) => isOnOffer(term, today))
    .map((term) => ({ term, ...assessTerm(term, author, today, wishedStart) }))
    .sort((a, b) => Number(b.eligible) - Number(a.eligible) || a.term.months - b.term.months);
  const isChosen = ({ id, version }: ContractTerm) => id === field.value && version === termVersion;
  const conditionsChanged = offers.some(({ term }) => term.id === field.value && !isChosen(term));

  function choose(term: ContractTerm): void {
    if (isChosen(term)) return;
    // Consent was to other conditions.
    setValue('consent', false);
    setValue('termVersion', term.version);
    field.onChange(term.id);
  }

  const considered = offers.find(({ term }) => isChosen(term)) ?? offers[0];
  if (!considered) {
    return <EmptyState icon="history-edu" title={t('term.none')} message={t('term.noneHint')} />;
  }
  return (
    <>
      <DateField
        control={control}
        name="startDate"
        label={t('field.startDate')}
        hint={t('form.startHint')}
        optional
        min={today}
        max={plusDays(today, MAX_DAYS_TO_START)}
      />
      {wishedStart && wishedStart < today ? (
        <Banner message={t('term.startPassed', { date: dottedDate(wishedStart) })} />
      ) : null}
      <OverlapWarning overlaps={overlapsFor(considered, context)} />
      <Section title={t('term.choose')}>
        <DemoTermsNote />
        {conditionsChanged && <Banner variant="warning" message={REFUSALS.termChanged[language]} />}
        <FieldFrame error={fieldState.error} hint={t('term.orderDecides')}>
          <View role="radiogroup" aria-label={t('term.choose')} style={styles.cards}>
            {offers.map((offer) => (
              <TermCard
                key={offer.term.id}
                offer={offer}
                chosen={isChosen(offer.term)}
                onChoose={() => choose(offer.term)}
              />
            ))}
          </View>
        </FieldFrame>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({ cards: { gap: space.md } });
