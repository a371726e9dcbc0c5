import { offerInput, type OfferInput, type OfferRow } from '@companion/core/api/benefits';
import { CODE_MODES, OFFER_CATEGORIES } from '@companion/core/benefits/offers';
import { offerSlips } from '@companion/core/editing/slips';
import { dottedDate, kyivDate } from '@companion/core/time/kyiv';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CheckboxField } from '@/components/forms/CheckboxField';
import { ChipField } from '@/components/forms/ChipField';
import { DateField } from '@/components/forms/DateField';
import { TextField } from '@/components/forms/TextField';
import { consoleForm } from '@/lib/schemas/consoleForm';
import { now } from '@/lib/services/clock';
import { i18n } from '@/lib/utils/i18n';
import { LinkField } from '../fields/LinkField';
import { TitleField } from '../fields/TitleField';
import { IssuedCodes } from '../IssuedCodes';
import type { FieldsProps, Resource } from '../resource';
import { statusPill } from '../statusPill';

function OfferFields({ saved }: FieldsProps<'offers'>): ReactElement {
  const { t } = useTranslation(['console', 'benefits']);
  const { control } = useFormContext<OfferInput>();
  const codeMode = useWatch({ control, name: 'codeMode' });
  return (
    <>
      {saved && <IssuedCodes offer={saved} />}
      <TitleField />
      <TextField control={control} name="partner" label={t('offers.partner')} />
      <ChipField
        control={control}
        name="category"
        label={t('field.category')}
        options={OFFER_CATEGORIES.map((value) => ({
          value,
          label: t(`benefits:categories.${value}`),
        }))}
      />
      <TextField control={control} name="terms" label={t('offers.terms')} multiline />
      <ChipField
        control={control}
        name="codeMode"
        label={t('offers.codeMode')}
        options={CODE_MODES.map((value) => ({ value, label: t(`offers.codeModes.${value}`) }))}
      />
      {codeMode === 'link' && <LinkField control={control} name="link" label={t('offers.link')} />}
      <DateField control={control} name="validUntil" label={t('offers.validUntil')} />
      <CheckboxField control={control} name="active" label={t('field.published')} />
    </>
  );
}

function statusOf({ active, validUntil }: OfferRow): 'published' | 'draft' | 'expired' {
  if (validUntil < kyivDate(now())) return 'expired';
  return active ? 'published' : 'draft';
}

export const offers: Resource<'offers'> = {
  icon: 'redeem',
  summarise: (offer) => ({
    title: offer.title,
    detail: i18n.t('console:offers.summary', {
      partner: offer.partner,
      date: dottedDate(offer.validUntil),
    }),
    status: statusPill(statusOf(offer)),
  }),
  schemaFor: consoleForm(offerInput, {
    dropHidden: (offer) => (offer.codeMode === 'link' ? offer : { ...offer, link: null }),
    slips: offerSlips,
  }),
  blank: () => ({
    title: '',
    partner: '',
    terms: '',
    codeMode: 'personal',
    link: '',
    validUntil: '',
    active: false,
  }),
  Fields: OfferFields,
};
