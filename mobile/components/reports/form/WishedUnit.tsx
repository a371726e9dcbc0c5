import { normalizeUnitCode } from '@companion/core/people/identifiers';
import { searchUnits } from '@companion/core/reports/unitSearch';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TextField } from '@/components/forms/TextField';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { space } from '@/constants/theme';
import { unitLabel } from '../wording';
import type { StepProps } from './stepProps';

const MOST_OFFERED = 5;

/** Any unit may be wished for, so the ones that the phone knows are offered under a free field. */
export function WishedUnit({ form: { control }, context: { units } }: StepProps): ReactElement {
  const { t } = useTranslation('reports');
  const { field } = useController({ control, name: 'wishedUnitCode' });
  const typed = field.value ?? '';
  const offered = searchUnits(units, typed).slice(0, MOST_OFFERED);
  return (
    <>
      <TextField
        control={control}
        name="wishedUnitCode"
        label={t('field.wishedUnitCode')}
        hint={t(units.length > 0 ? 'form.wishedUnitPick' : 'form.wishedUnitHint')}
        optional
        autoCorrect={false}
      />
      {offered.length > 0 && (
        <View role="radiogroup" aria-label={t('form.foundUnits')} style={styles.offers}>
          {offered.map((unit) => (
            <ChoiceRow
              key={unit.code}
              role="radio"
              label={unitLabel(unit)}
              checked={unit.code === normalizeUnitCode(typed)}
              onPress={() => field.onChange(unit.code)}
            />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ offers: { gap: space.sm } });
