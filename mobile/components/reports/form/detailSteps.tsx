import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckboxField } from '@/components/forms/CheckboxField';
import { DateField } from '@/components/forms/DateField';
import { TextField } from '@/components/forms/TextField';
import { contentOf } from '@/lib/schemas/reportForm';
import { useWording } from '../wording';
import { AuthorCard } from './AuthorCard';
import type { StepProps } from './stepProps';
import { UnitChoice } from './UnitChoice';
import { WishedUnit } from './WishedUnit';

function PhoneField({ form }: StepProps): ReactElement {
  const { t } = useTranslation('reports');
  return (
    <TextField
      control={form.control}
      name="phone"
      label={t('field.phone')}
      hint={t('form.phoneHint')}
      inputMode="tel"
      autoComplete="tel"
    />
  );
}

function NoteField({ form }: StepProps): ReactElement {
  const { t } = useTranslation('reports');
  return (
    <TextField control={form.control} name="note" label={t('field.note')} optional multiline />
  );
}

export function ContractDetails(props: StepProps): ReactElement {
  const { t } = useTranslation('reports');
  const words = useWording();
  const { type, form, context } = props;
  const term = contentOf(type, form.getValues(), context).contract?.term;
  return (
    <>
      <AuthorCard />
      <PhoneField {...props} />
      <NoteField {...props} />
      <CheckboxField
        control={form.control}
        name="consent"
        label={t('form.consent')}
        hint={term && `${words.term(term)}. ${term.conditions[words.language]}`}
      />
    </>
  );
}

export function ReturnDetails(props: StepProps): ReactElement {
  const { t } = useTranslation('reports');
  const { control } = props.form;
  return (
    <>
      <DateField
        control={control}
        name="leftOn"
        label={t('field.leftOn')}
        max={props.context.today}
      />
      <TextField control={control} name="reason" label={t('field.reason')} multiline />
      <PhoneField {...props} />
      <WishedUnit {...props} />
    </>
  );
}

export function TransferDetails(props: StepProps): ReactElement {
  return (
    <>
      <UnitChoice {...props} />
      <PhoneField {...props} />
      <NoteField {...props} />
    </>
  );
}
