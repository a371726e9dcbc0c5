import type { Report, Review } from '@companion/core/api/reports';
import { plusMonths } from '@companion/core/reports/calendar';
import { doubtsAbout, type ContractOrder, type OrderDoubt } from '@companion/core/reports/order';
import { expectedPeriod } from '@companion/core/reports/overlaps';
import { wholeDate } from '@companion/core/reports/payloads';
import type { AgreedContract } from '@companion/core/reports/terms';
import { dottedDate, kyivDate } from '@companion/core/time/kyiv';
import { useEffect, useState, type ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '@/components/forms/DateField';
import { TextField } from '@/components/forms/TextField';
import { useZodForm } from '@/components/forms/useZodForm';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { errorMessage } from '@/lib/api/errors';
import { useRecordOrder } from '@/lib/hooks/queue/useReview';
import { orderFormSchema } from '@/lib/schemas/orderForm';
import { now } from '@/lib/services/clock';
import { feedback } from '@/lib/services/feedback';
import { useLanguage } from '@/lib/stores/preferences';
import { useReportNames } from './useReportNames';

interface OrderDialogProps {
  report: Report;
  contract: AgreedContract;
  member: Review['member'];
  onClose: () => void;
}

/** Keeps the end a term's length from the start, until the reviewer gives an end of their own. */
function useEndAfterStart(
  { subscribe, getValues, setValue }: UseFormReturn<ContractOrder, unknown, ContractOrder>,
  months: number,
): void {
  useEffect(() => {
    let usualEnd = plusMonths(getValues('start'), months);
    return subscribe({
      name: 'start',
      formState: { values: true },
      callback({ name, values }) {
        const start = wholeDate(values.start);
        if (name !== 'start' || !start || values.end !== usualEnd) return;
        usualEnd = plusMonths(start, months);
        setValue('end', usualEnd, { shouldValidate: true });
      },
    });
  }, [subscribe, getValues, setValue, months]);
}

export function OrderDialog({ report, contract, member, onClose }: OrderDialogProps): ReactElement {
  const { t } = useTranslation(['queue', 'reports', 'common']);
  const names = useReportNames(report);
  const recording = useRecordOrder(report.id);
  // As it was when the dialog opened, so that a colleague's entry is never replaced unseen.
  const [{ version, order: earlier }] = useState(report);
  const { term } = contract;
  const today = kyivDate(now());
  const form = useZodForm(
    orderFormSchema(useLanguage()),
    earlier ?? { number: '', date: today, ...expectedPeriod(contract) },
  );
  const { control } = form;
  useEndAfterStart(form, term.months);

  const dates = useWatch({ control, name: ['date', 'start', 'end'] });
  const [date, start, end] = dates;
  const doubts = dates.every(wholeDate)
    ? doubtsAbout({ date, start, end }, { term, member, earlier, today })
    : [];
  const [confirmedDates, setConfirmedDates] = useState('');
  const confirmed = confirmedDates === dates.join();

  function describe(doubt: OrderDoubt): string {
    return t(`order.doubts.${doubt}`, {
      months: t('reports:months', { count: term.months }),
      end: dottedDate(plusMonths(start, term.months)),
      recordEnd: member.contractEnd && dottedDate(member.contractEnd),
      minAge: term.minAge,
      maxAge: term.maxAge,
      ageLimit: term.ageLimit,
    });
  }

  const record = form.handleSubmit((order) => {
    const onSuccess = (): void => {
      feedback.success(t('order.done', { report: names.short }));
      onClose();
    };
    recording.mutate({ ...order, version }, { onSuccess });
  });

  return (
    <Dialog title={t(earlier ? 'order.mend' : 'order.record')} onDismiss={onClose}>
      <Text variant="caption" tone="muted">
        {`${names.full}\n${t(earlier ? 'order.mendEffect' : 'order.effect')}`}
      </Text>
      <TextField control={control} name="number" label={t('order.number')} autoCorrect={false} />
      <DateField control={control} name="date" label={t('order.date')} />
      <DateField control={control} name="start" label={t('order.start')} />
      <DateField control={control} name="end" label={t('order.end')} />
      {doubts.length > 0 && (
        <Banner variant="warning" message={doubts.map(describe).join('\n')}>
          <ChoiceRow
            role="checkbox"
            label={t('order.confirm')}
            checked={confirmed}
            onPress={() => setConfirmedDates(confirmed ? '' : dates.join())}
          />
        </Banner>
      )}
      {recording.error && <Banner variant="danger" message={errorMessage(recording.error)} />}
      <Button
        label={t('order.save')}
        busy={recording.isPending}
        disabled={doubts.length > 0 && !confirmed}
        onPress={() => void record()}
      />
      <Button variant="plain" label={t('common:cancel')} onPress={onClose} />
    </Dialog>
  );
}
