import type { EditorResource } from '@companion/core/api/editing';
import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { FormProvider, type DefaultValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLeaveGuard } from '@/components/forms/useLeaveGuard';
import { useZodForm } from '@/components/forms/useZodForm';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Page } from '@/components/ui/Page';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import type { Entry } from '@/lib/api/console';
import { errorMessage } from '@/lib/api/errors';
import { useDeleteEntry, useSaveEntry } from '@/lib/hooks/console/useEntries';
import { useIsUploading } from '@/lib/hooks/console/useImageUpload';
import { askToConfirm } from '@/lib/services/confirm';
import { feedback } from '@/lib/services/feedback';
import { RESOURCES } from './registry';
import type { FieldsProps } from './resource';

interface EntryFormProps<Name extends EditorResource> extends FieldsProps<Name> {
  name: Name;
  id?: string;
}

export function EntryForm<Name extends EditorResource>(props: EntryFormProps<Name>): ReactElement {
  const { t } = useTranslation(['console', 'common']);
  const { id, saved } = props;
  const name: EditorResource = props.name;
  const { schema, blank, Fields } = RESOURCES[props.name];

  const [initial] = useState(() => (saved as DefaultValues<Entry<Name>> | undefined) ?? blank());
  const form = useZodForm(schema, initial);
  const { isDirty, isSubmitted, errors } = form.formState;
  const uploading = useIsUploading();
  const allowLeaving = useLeaveGuard(isDirty || uploading);
  const saving = useSaveEntry(props.name, id);
  const deleting = useDeleteEntry(name);

  // Some rules span two fields, so a change in one can mend the other's error.
  const { watch, trigger } = form;
  useEffect(() => {
    if (isSubmitted) return watch(() => void trigger()).unsubscribe;
  }, [isSubmitted, watch, trigger]);

  const finish = (message: string) => {
    feedback.success(message);
    allowLeaving();
    router.dismissTo(`/console/${name}`);
  };

  const save = form.handleSubmit(
    (entry) =>
      saving.mutate(entry, {
        onSuccess: () => finish(t('saved')),
        onError: () => feedback.vibrate('error'),
      }),
    () => feedback.vibrate('error'),
  );

  const confirmDeleting = async (entryId: string) => {
    const confirmed = await askToConfirm({
      title: t(`${name}.deleteQuestion`),
      message: t(`${name}.deleteEffect`),
      confirmLabel: t('common:delete'),
      destructive: true,
    });
    if (!confirmed) return;
    deleting.mutate(entryId, {
      onSuccess: () => finish(t('deleted')),
      onError: (error) => feedback.error(errorMessage(error)),
    });
  };

  return (
    <Page
      title={t(id ? `${name}.edit` : `${name}.new`)}
      backTo={`/console/${name}`}
      contentStyle={styles.fields}
      actions={
        id && (
          <IconButton
            icon="delete-outline"
            tone="danger"
            label={t('common:delete')}
            disabled={saving.isPending || deleting.isPending}
            onPress={() => void confirmDeleting(id)}
          />
        )
      }
      footer={
        <>
          {saving.error && (
            <Banner variant="danger" title={t('notSaved')} message={errorMessage(saving.error)} />
          )}
          {Object.keys(errors).length > 0 && (
            <Text role="alert" variant="caption" tone="danger" centered>
              {t('checkFields')}
            </Text>
          )}
          <Button
            label={t('common:save')}
            busy={saving.isPending}
            disabled={uploading || deleting.isPending}
            onPress={() => void save()}
          />
        </>
      }
    >
      <FormProvider {...form}>
        <Fields saved={saved} />
      </FormProvider>
    </Page>
  );
}

const styles = StyleSheet.create({ fields: { gap: space.lg } });
