import type { EditorResource } from '@companion/core/api/editing';
import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { FormProvider, type DefaultValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TypingNotice } from '@/components/forms/TypingNotice';
import { useLeaveGuard } from '@/components/forms/useLeaveGuard';
import { useZodForm } from '@/components/forms/useZodForm';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Page } from '@/components/ui/Page';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import type { Entry, Versioned } from '@/lib/api/console';
import { errorCode, errorMessage } from '@/lib/api/errors';
import { useDeleteEntry, useSaveEntry } from '@/lib/hooks/console/useEntries';
import { useIsUploading } from '@/lib/hooks/console/useImageUpload';
import type { PageQuery } from '@/lib/hooks/pageQuery';
import { useKeptTyping } from '@/lib/hooks/useKeptTyping';
import { useWhenInView } from '@/lib/hooks/useWhenInView';
import { askToConfirm } from '@/lib/services/confirm';
import { feedback } from '@/lib/services/feedback';
import type { EntryDraft } from '@/lib/stores/contentTyping';
import type { Stored } from '@/lib/stores/storage/declare';
import { RESOURCES } from './registry';

interface EntryFormProps<Name extends EditorResource> {
  name: Name;
  /** What the form starts from, and whether that already holds unsaved work. */
  draft: EntryDraft<Entry<Name>>;
  isUnsaved: boolean;
  stored: Stored<EntryDraft<Entry<Name>>, 'member'>;
  latest: PageQuery<Versioned<Name>>;
  /** Starts again from a newer version, with or without the changes in the editor's own values. */
  onMoveTo: (newer: Versioned<Name>, ownValues?: Entry<Name>) => void;
}

export function EntryForm<Name extends EditorResource>(props: EntryFormProps<Name>): ReactElement {
  const { t } = useTranslation(['console', 'common']);
  const { draft, isUnsaved, stored, latest, onMoveTo } = props;
  const { id, base } = draft;
  const name: EditorResource = props.name;
  const { schemaFor, Fields } = RESOURCES[props.name];

  const schema = schemaFor(base?.entry);
  const form = useZodForm(schema, draft.values as DefaultValues<Entry<Name>>);
  const { isDirty, isSubmitted, errors } = form.formState;
  const typing = useKeptTyping(form, stored, (values) => ({ ...draft, values }));
  const uploading = useIsUploading();
  const allowLeaving = useLeaveGuard(isUnsaved || isDirty || uploading, typing.discard);
  const whenInView = useWhenInView();
  const saving = useSaveEntry(props.name, draft);
  const deleting = useDeleteEntry(name);
  const newer = latest.data?.version === base?.version ? undefined : latest.data;

  // Some rules span two fields, so a change in one can mend the other's error.
  const { watch, trigger } = form;
  useEffect(() => {
    if (isSubmitted) return watch(() => void trigger()).unsubscribe;
  }, [isSubmitted, watch, trigger]);

  const finish = (message: string) => {
    feedback.success(message);
    typing.discard();
    allowLeaving();
    whenInView(() => router.dismissTo(`/console/${name}`));
  };

  const save = (changes?: Partial<Entry<Name>>) =>
    form.handleSubmit(
      (entry) =>
        saving.mutate(
          { ...entry, ...changes },
          {
            onSuccess: () => finish(t('saved')),
            onError(error) {
              feedback.vibrate('error');
              if (errorCode(error) === 'staleVersion') void latest.refetch();
            },
          },
        ),
      () => feedback.vibrate('error'),
    )();

  const confirmDeleting = async () => {
    const confirmed = await askToConfirm({
      title: t(`${name}.deleteQuestion`),
      message: t(`${name}.deleteEffect`),
      confirmLabel: t('common:delete'),
      destructive: true,
    });
    if (!confirmed) return;
    deleting.mutate(id, {
      onSuccess: () => finish(t('deleted')),
      onError: (error) => feedback.error(errorMessage(error)),
    });
  };

  return (
    <Page
      title={t(base ? `${name}.edit` : `${name}.new`)}
      backTo={`/console/${name}`}
      contentStyle={styles.fields}
      actions={
        base && (
          <IconButton
            icon="delete-outline"
            tone="danger"
            label={t('common:delete')}
            disabled={saving.isPending || deleting.isPending}
            onPress={() => void confirmDeleting()}
          />
        )
      }
      footer={
        <>
          {newer && (
            <Banner variant="warning" title={t('newer.title')} message={t('newer.message')}>
              <Button
                label={t('newer.combine')}
                onPress={() => onMoveTo(newer, form.getValues())}
              />
              <Button variant="outline" label={t('newer.take')} onPress={() => onMoveTo(newer)} />
            </Banner>
          )}
          {saving.error && !newer && (
            <Banner variant="danger" title={t('notSaved')} message={errorMessage(saving.error)} />
          )}
          {Object.keys(errors).length > 0 && (
            <Text role="alert" variant="caption" tone="danger" centered>
              {t('checkFields')}
            </Text>
          )}
          {!newer && (
            <Button
              label={t('common:save')}
              busy={saving.isPending}
              disabled={uploading || deleting.isPending}
              onPress={() => void save()}
            />
          )}
        </>
      }
    >
      <TypingNotice isKept={typing.isKept} isEarlier={isUnsaved} />
      <FormProvider {...form}>
        <Fields saved={base && { ...base.entry, id }} save={save} />
      </FormProvider>
    </Page>
  );
}

const styles = StyleSheet.create({ fields: { gap: space.lg } });
