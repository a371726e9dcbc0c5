import type { Person } from '@companion/core/api/people';
import { PEOPLE_STOPPED_PER_HOUR, takesAway } from '@companion/core/people/statusChange';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/forms/TextField';
import { useLeaveGuard } from '@/components/forms/useLeaveGuard';
import { useZodForm } from '@/components/forms/useZodForm';
import { PersonRow } from '@/components/reports/PersonRow';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Page } from '@/components/ui/Page';
import { goBack } from '@/components/ui/PageHeader';
import { errorMessage, isUnreachable } from '@/lib/api/errors';
import { useChange, usePerson } from '@/lib/hooks/people/usePeople';
import { useWhenInView } from '@/lib/hooks/useWhenInView';
import {
  isStatusForm,
  schemaOf,
  startingValues,
  STATUS_CHANGES,
  type ChangeForm,
} from '@/lib/schemas/personForms';
import { feedback } from '@/lib/services/feedback';
import { ChangeFields } from './ChangeFields';
import { personHref } from './links';

function ChangePage({ person, form }: { person: Person; form: ChangeForm }): ReactElement {
  const { t } = useTranslation('people');
  const { control, handleSubmit, formState } = useZodForm(schemaOf(form), startingValues(person));
  const releaseGuard = useLeaveGuard(formState.isDirty);
  const whenInView = useWhenInView();
  const { mutate, error, isPending, isSuccess } = useChange(person.id);
  const stops = isStatusForm(form) && takesAway(STATUS_CHANGES[form]);
  const title = t(`forms.${form}.title`);
  const name = person.fullName;

  const submit = handleSubmit((request) =>
    mutate(request, {
      onSuccess({ state }) {
        if (state === 'applied') feedback.success(t('applied', { name }));
        else if (state !== 'awaiting') feedback.error(t(`proposals.state.${state}`));
        else if (stops) feedback.error(t('pastHourlyLimit', { limit: PEOPLE_STOPPED_PER_HOUR }));
        else feedback.success(t('proposed', { name }));
        releaseGuard();
        whenInView(() => goBack(personHref(person.id)));
      },
      onError: () => feedback.vibrate('error'),
    }),
  );

  return (
    <Page
      title={title}
      backTo={personHref(person.id)}
      footer={
        <>
          {error && (
            <Banner
              variant="danger"
              message={isUnreachable(error) ? t('unanswered') : errorMessage(error)}
            />
          )}
          <Button
            variant={stops ? 'danger' : 'solid'}
            label={stops ? title : t('propose')}
            busy={isPending || isSuccess}
            onPress={() => void submit()}
          />
        </>
      }
    >
      <Card>
        <PersonRow person={person} />
      </Card>
      <Banner
        variant={stops ? 'warning' : 'info'}
        title={t(stops ? 'holdsAtOnce' : 'needsSecond')}
        message={t(`forms.${form}.effect`)}
      />
      {!isStatusForm(form) && <ChangeFields form={form} control={control} person={person} />}
      <TextField
        control={control}
        name="reason"
        label={t('reason')}
        hint={t('reasonHint')}
        multiline
      />
    </Page>
  );
}

export function ChangeScreen({ id, form }: { id: string; form: ChangeForm }): ReactElement {
  const { t } = useTranslation('people');
  const query = usePerson(id);
  if (query.data) return <ChangePage person={query.data} form={form} />;
  return <Page title={t(`forms.${form}.title`)} backTo="/people" query={query} />;
}
