import type { SurveyInput } from '@companion/core/api/surveys';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateInput } from '@/components/forms/DateInput';
import { FieldFrame } from '@/components/forms/FieldFrame';
import { SURVEY_DAYS } from '@/lib/utils/surveyDays';

// Without a limit, a browser's date field takes years of six digits.
const LAST_DAY = '2999-12-31';

/** The editor picks a Kyiv date, and the form keeps the instant at which it begins or ends. */
export function SurveyDayField({ name }: { name: keyof typeof SURVEY_DAYS }): ReactElement {
  const { t } = useTranslation('console');
  const { field, fieldState } = useController<SurveyInput, typeof name>({ name });
  const { dayOf, instantOf } = SURVEY_DAYS[name];
  const [day, setDay] = useState(() => dayOf(field.value));
  const label = t(`surveys.${name}`);

  return (
    <FieldFrame label={label} error={fieldState.error}>
      <DateInput
        label={label}
        value={day}
        max={LAST_DAY}
        invalid={fieldState.invalid}
        onChange={(picked) => {
          setDay(picked);
          field.onChange(picked && instantOf(picked));
        }}
      />
    </FieldFrame>
  );
}
