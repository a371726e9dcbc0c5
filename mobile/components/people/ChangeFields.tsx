import type { Person, UploadedPhoto } from '@companion/core/api/people';
import { foldForMatching } from '@companion/core/people/names';
import { RANKS } from '@companion/core/people/ranks';
import { useState, type ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipField } from '@/components/forms/ChipField';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { DateField } from '@/components/forms/DateField';
import { FieldFrame } from '@/components/forms/FieldFrame';
import { TextField } from '@/components/forms/TextField';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { SearchInput } from '@/components/ui/SearchInput';
import { errorMessage } from '@/lib/api/errors';
import { usePhotoUpload } from '@/lib/hooks/people/usePeople';
import {
  CONTRACT_KINDS,
  type ChangeValues,
  type FieldForm,
  type ReasonedChange,
} from '@/lib/schemas/personForms';
import { useLanguage } from '@/lib/stores/preferences';
import { PortraitPair } from './Portrait';

interface FieldsProps {
  control: Control<ChangeValues, unknown, ReasonedChange>;
  person: Person;
}

/** The phone must neither offer the officer's own details nor learn someone else's. */
const UNASSISTED = { autoComplete: 'off', autoCorrect: false } as const;

function EmailFields({ control }: FieldsProps): ReactElement {
  const { t } = useTranslation('people');
  return (
    <TextField
      control={control}
      name="email"
      label={t('newAddress')}
      inputMode="email"
      autoCapitalize="none"
      {...UNASSISTED}
    />
  );
}

function NameFields({ control }: FieldsProps): ReactElement[] {
  const { t } = useTranslation('people');
  return (['lastName', 'firstName', 'patronymic'] as const).map((name) => (
    <TextField
      key={name}
      control={control}
      name={name}
      label={t(`field.${name}`)}
      optional={name === 'patronymic'}
      autoCapitalize="words"
      {...UNASSISTED}
    />
  ));
}

/** The ranks next to the present one, until a search asks for others. */
function RankFields({ control, person }: FieldsProps): ReactElement {
  const { t } = useTranslation('people');
  const language = useLanguage();
  const [search, setSearch] = useState('');
  const chosen = useWatch({ control, name: 'rankId' });
  const words = foldForMatching(search).split(' ');
  const options = RANKS.map((rank) => ({ value: rank.id, label: rank[language] })).filter(
    ({ value, label }) => {
      if (value === chosen) return true;
      if (!search) return Math.abs(value - person.rankId) <= 1;
      return words.every((word) => foldForMatching(label).includes(word));
    },
  );
  return (
    <>
      <SearchInput label={t('findRank')} onSearch={setSearch} />
      <ChoiceField control={control} name="rankId" label={t('field.rankId')} options={options} />
    </>
  );
}

function PositionFields({ control }: FieldsProps): ReactElement {
  const { t } = useTranslation('people');
  const label = t('field.position');
  return <TextField control={control} name="position" label={label} optional {...UNASSISTED} />;
}

function ContractFields({ control }: FieldsProps): ReactElement {
  const { t } = useTranslation('people');
  const kinds = CONTRACT_KINDS.map((value) => ({ value, label: t(`contract.${value}`) }));
  return (
    <>
      <ChipField control={control} name="contractKind" label={t('contract.kind')} options={kinds} />
      {useWatch({ control, name: 'contractKind' }) === 'dated' && (
        <DateField control={control} name="contractEnd" label={t('field.contractEnd')} />
      )}
    </>
  );
}

function PhotoFields({ control, person }: FieldsProps): ReactElement {
  const { t } = useTranslation('people', { keyPrefix: 'photo' });
  const { field, fieldState } = useController({ control, name: 'photo' });
  const upload = usePhotoUpload(person.id);
  const [chosen, setChosen] = useState<UploadedPhoto>();
  const missing = fieldState.error && { message: t('required') };

  function keep(uploaded: UploadedPhoto | null): void {
    if (!uploaded) return;
    setChosen(uploaded);
    field.onChange(uploaded.id);
  }

  return (
    <FieldFrame error={upload.error ? { message: errorMessage(upload.error) } : missing}>
      <PortraitPair from={person.portrait} to={chosen?.portrait ?? null} />
      {chosen && chosen.faces !== 'one' && <Banner variant="warning" message={t(chosen.faces)} />}
      <Button
        variant="outline"
        icon="add-photo-alternate"
        label={t('choose')}
        busy={upload.isPending}
        onPress={() => upload.mutate(undefined, { onSuccess: keep })}
      />
    </FieldFrame>
  );
}

const FIELDS = {
  email: EmailFields,
  name: NameFields,
  rank: RankFields,
  position: PositionFields,
  contract: ContractFields,
  photo: PhotoFields,
};

export function ChangeFields({ form, ...props }: FieldsProps & { form: FieldForm }): ReactElement {
  const Fields = FIELDS[form];
  return <Fields {...props} />;
}
