import { hitStat, type HitStat } from '@companion/core/api/statistics';
import { EARLIEST_DATE, figureSlips } from '@companion/core/editing/slips';
import { categoryName, STAT_CATEGORIES } from '@companion/core/statistics/categories';
import { dottedDate, kyivDate } from '@companion/core/time/kyiv';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipField } from '@/components/forms/ChipField';
import { DateField } from '@/components/forms/DateField';
import { TextField } from '@/components/forms/TextField';
import { consoleForm } from '@/lib/schemas/consoleForm';
import { now } from '@/lib/services/clock';
import { i18n } from '@/lib/utils/i18n';
import { usePreferences } from '@/lib/stores/preferences';
import type { FieldsProps, Resource } from '../resource';

const nameOf = (category: string): string =>
  categoryName(category, usePreferences.getState().language);

function StatisticFields({ saved }: FieldsProps<'statistics'>): ReactElement {
  const { t } = useTranslation('console');
  const { control } = useFormContext<HitStat>();
  // An import may have brought a category that the app does not know.
  const categories = new Set(saved ? [...STAT_CATEGORIES, saved.category] : STAT_CATEGORIES);
  return (
    <>
      <DateField
        control={control}
        name="date"
        label={t('statistics.date')}
        min={EARLIEST_DATE}
        max={kyivDate(now())}
      />
      <TextField
        control={control}
        name="count"
        label={t('statistics.count')}
        hint={t('statistics.countHint')}
        numeric
      />
      <ChipField
        control={control}
        name="category"
        label={t('field.category')}
        options={[...categories].map((value) => ({ value, label: nameOf(value) }))}
      />
    </>
  );
}

export const statistics: Resource<'statistics'> = {
  icon: 'bar-chart',
  summarise: ({ date, category, count }) => ({
    title: i18n.t('console:statistics.summary', { category: nameOf(category), figure: count }),
    detail: dottedDate(date),
  }),
  schemaFor: consoleForm(hitStat, { slips: figureSlips }),
  blank: () => ({ date: kyivDate(now()), category: 'personnel' }),
  Fields: StatisticFields,
};
