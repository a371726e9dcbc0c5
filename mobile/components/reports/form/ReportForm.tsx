import { may } from '@companion/core/reports/actions';
import { isNamedField, tooLongMessage } from '@companion/core/reports/names';
import { reportPayload, type ReportPayload } from '@companion/core/reports/payloads';
import { REFUSALS } from '@companion/core/reports/refusals';
import { isOpen, type ReportType } from '@companion/core/reports/transitions';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TypingNotice } from '@/components/forms/TypingNotice';
import { useLeaveGuard } from '@/components/forms/useLeaveGuard';
import { useZodForm } from '@/components/forms/useZodForm';
import { Button } from '@/components/ui/Button';
import { Page } from '@/components/ui/Page';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { errorCode, errorMessage, isUnreachable } from '@/lib/api/errors';
import { useReportContext } from '@/lib/hooks/reports/useReportContext';
import { useKeptTyping } from '@/lib/hooks/useKeptTyping';
import { useWhenInView } from '@/lib/hooks/useWhenInView';
import { contentOf, reportFormSchema } from '@/lib/schemas/reportForm';
import { feedback } from '@/lib/services/feedback';
import type { ReportEntry } from '@/lib/services/reports/entries';
import { keepDraft, submitReport } from '@/lib/services/reports/filing';
import { typingOf } from '@/lib/services/reports/typing';
import type { Typing } from '@/lib/stores/reportTyping';
import { FormNotices } from './FormNotices';
import { STEPS } from './steps';
import { useStepBack } from './useStepBack';

interface ReportFormProps {
  type: ReportType;
  start: Typing;
  continued: ReportEntry | undefined;
  onFiling: (filing: boolean) => void;
  onFiled: (id: string) => void;
}

export function ReportForm(props: ReportFormProps): ReactElement {
  const { type, continued, onFiling, onFiled } = props;
  const { t } = useTranslation(['reports', 'common']);
  const [start] = useState(props.start);
  const { context, choices } = useReportContext(type, 'form');
  const form = useZodForm(reportFormSchema(type, context), start.values);
  const typingKept = useKeptTyping(form, typingOf(type), (values) => ({ ...start, values })).isKept;
  const whenInView = useWhenInView();
  const allowLeaving = useLeaveGuard(!typingKept);
  const [stepIndex, setStepIndex] = useState(0);
  const stepBack = useStepBack(stepIndex, setStepIndex);

  const steps = STEPS[type];
  const step = steps[stepIndex] ?? steps[0];
  const lastStep = stepIndex === steps.length - 1;
  const report = continued?.report;
  // Once a save is refused because the draft has changed, the member may overwrite it.
  const [seenVersion, setSeenVersion] = useState<number | undefined>(start.draftVersion ?? 0);

  // "Continue" is no submit, so the form would leave an error in place after it is put right.
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ name, errors }) {
          const flagged = Object.keys(errors ?? {}) as (keyof ReportPayload)[];
          if (name && flagged.length > 0) void form.trigger(flagged);
        },
      }),
    [form],
  );

  const file = useMutation({
    async mutationFn({ payload, submit }: { payload: ReportPayload; submit: boolean }) {
      const { reportId: id, replaces } = start;
      const filing = { id, content: contentOf(type, payload, context), continued, replaces };
      if (submit) return { id, filed: await submitReport(filing) };
      await keepDraft(filing, seenVersion);
      return { id, filed: true };
    },
    gcTime: 0,
    onMutate: () => onFiling(true),
    onSuccess({ id, filed }, { submit }) {
      if (!filed) feedback.error(REFUSALS.openReportExists[context.language]);
      else if (submit) feedback.vibrate('success');
      else feedback.success(t('draft.saved'));
      allowLeaving();
      whenInView(() => onFiled(id));
    },
    onError(error) {
      onFiling(false);
      if (errorCode(error) === 'staleVersion') {
        setSeenVersion(undefined);
        return feedback.error(t('draft.changed'));
      }
      const stays = isUnreachable(error) && typingKept;
      feedback.error(stays ? t('draft.keptOnPhone') : errorMessage(error));
    },
  });

  function showFirstError(): void {
    const invalid = (field: keyof ReportPayload) => form.getFieldState(field).error;
    const index = steps.findIndex(({ fields }) => fields.some(invalid));
    const message = steps[index]?.fields.map(invalid).find(Boolean)?.message;
    if (index >= 0) setStepIndex(index);
    // The field may be out of sight, far down a list of terms.
    if (message) feedback.error(message);
  }

  function submit(): void {
    void form.handleSubmit((payload) => file.mutate({ payload, submit: true }), showFirstError)();
  }

  function saveDraft(): void {
    const payload = form.getValues();
    const faults = reportPayload.safeParse(payload).error?.issues ?? [];
    const tooLong = faults.map(({ path }) => path[0]).find(isNamedField);
    if (!tooLong || tooLong === 'comment') return file.mutate({ payload, submit: false });
    form.clearErrors();
    form.setError(tooLong, { message: tooLongMessage(tooLong)[context.language] });
    showFirstError();
  }

  async function advance(): Promise<void> {
    if (!(await form.trigger(step.fields, { shouldFocus: true }))) return showFirstError();
    feedback.dismiss();
    setStepIndex(stepIndex + 1);
  }

  const progress = t('form.step', { step: stepIndex + 1, total: steps.length });
  const canBeDraft = !report || may('author', 'saveDraft', report) || !isOpen(report.status);
  return (
    <Page
      key={step.name}
      title={t(`type.${type}`)}
      subtitle={`${progress} · ${t(`form.steps.${step.name}`)}`}
      backTo="/reports"
      onBack={stepBack}
      query={stepIndex === 0 ? choices : undefined}
      footer={
        lastStep ? (
          <Button icon="send" label={t('form.submit')} disabled={file.isPending} onPress={submit} />
        ) : (
          <Button label={t('common:continue')} disabled={file.isPending} onPress={advance} />
        )
      }
    >
      <ProgressBar label={progress} done={stepIndex + 1} total={steps.length} />
      <TypingNotice isKept={typingKept} />
      {continued && (file.isIdle || file.isError) && (
        <FormNotices start={start} continued={continued} confirming={lastStep} />
      )}
      <step.Body type={type} form={form} context={context} />
      {canBeDraft && (
        <Button
          variant="outline"
          label={t('draft.save')}
          busy={file.isPending && !file.variables.submit}
          disabled={file.isPending}
          onPress={saveDraft}
        />
      )}
    </Page>
  );
}
