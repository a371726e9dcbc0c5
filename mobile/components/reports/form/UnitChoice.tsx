import { searchUnits } from '@companion/core/reports/unitSearch';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { Input } from '@/components/ui/Input';
import { unitLabel } from '../wording';
import type { StepProps } from './stepProps';

const MOST_SHOWN = 8;

/** A short list is shown whole; a long one is searched on the phone, so that it works offline. */
export function UnitChoice({ form: { control }, context }: StepProps): ReactElement {
  const { t } = useTranslation('reports');
  const [search, setSearch] = useState('');
  const chosenCode = useWatch({ control, name: 'targetUnitCode' });
  const units = context.units;

  const found = searchUnits(units, search);
  const first = found.slice(0, MOST_SHOWN);
  const shown = units.filter((unit) => unit.code === chosenCode || first.includes(unit));
  const hint = found.length === 0 ? t('form.noUnits') : t('form.moreUnits');

  return (
    <>
      {units.length > MOST_SHOWN && (
        <Input
          aria-label={t('form.searchUnits')}
          placeholder={t('form.searchUnits')}
          inputMode="search"
          value={search}
          onChangeText={setSearch}
        />
      )}
      <ChoiceField
        control={control}
        name="targetUnitCode"
        label={t('field.targetUnitCode')}
        hint={found.length === 0 || found.length > MOST_SHOWN ? hint : undefined}
        options={shown.map((unit) => ({
          value: unit.code,
          label: unitLabel(unit),
          description: t('form.corps', { number: unit.corps }),
        }))}
      />
    </>
  );
}
