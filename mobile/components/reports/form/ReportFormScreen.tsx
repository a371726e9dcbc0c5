import { REFUSALS } from '@companion/core/reports/refusals';
import type { ReportType } from '@companion/core/reports/transitions';
import type { IsoDate } from '@companion/core/time/kyiv';
import { useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';
import { Spinner } from '@/components/ui/Spinner';
import { useOwnReports } from '@/lib/hooks/reports/useOwnReports';
import { displacedBy, formStart, openEntryOf } from '@/lib/services/reports/entries';
import { typingQuery } from '@/lib/services/reports/typing';
import { useLanguage } from '@/lib/stores/preferences';
import { DiscardTypingButton } from '../ReportActions';
import { ReportForm } from './ReportForm';

/** Puts the report's own screen on the list, with no form left behind it to go back to. */
function showReport(id: string): void {
  router.dismissTo('/reports');
  router.push({ pathname: '/reports/[id]', params: { id } });
}

interface ReportFormScreenProps {
  type: ReportType;
  /** The report on whose screen the member tapped "Edit". */
  editedId?: string;
  /** From "Renew". A date that the member has already typed stays. */
  renewsOn?: IsoDate;
}

/** Opens the form on a new report, or on the draft, returned or refused one of that type. */
export function ReportFormScreen({
  type,
  editedId,
  renewsOn,
}: ReportFormScreenProps): ReactElement {
  const { t } = useTranslation('reports');
  const language = useLanguage();
  const entries = useOwnReports().data;
  const typing = useQuery(typingQuery(type));
  const [freshId] = useState(randomUUID);
  // From the moment of filing, the open report of this type is the form's own.
  const [filing, setFiling] = useState(false);
  const frame = { title: t(`type.${type}`), backTo: '/reports' } as const;

  if (typing.data === undefined) return <Page {...frame} query={typing} />;
  if (!entries) {
    return (
      <Page {...frame}>
        <Spinner />
      </Page>
    );
  }

  const open = openEntryOf(entries, type, editedId);
  if (open?.blocks && !filing) {
    return (
      <Page {...frame}>
        <EmptyState
          icon="pending-actions"
          title={REFUSALS.openReportExists[language]}
          message={t('form.blockedHint')}
        >
          <Button label={t('form.showOpen')} onPress={() => showReport(open.entry.id)} />
        </EmptyState>
      </Page>
    );
  }
  const start = formStart({
    entries,
    continued: open?.entry,
    editedId,
    typing: typing.data,
    freshId,
  });
  const displaced = displacedBy(start, type, { entries, typing: typing.data });
  if (displaced && !filing) {
    return (
      <Page {...frame}>
        <EmptyState icon="smartphone" title={t('kept.inTheWay')} message={t('kept.inTheWayHint')}>
          <Button label={t('kept.show')} onPress={() => showReport(displaced.id)} />
          <DiscardTypingButton entry={displaced} />
        </EmptyState>
      </Page>
    );
  }

  const { values } = start;
  return (
    <ReportForm
      // A draft can come to light after the form has opened.
      key={start.reportId}
      type={type}
      start={
        renewsOn && !values.startDate
          ? { ...start, values: { ...values, startDate: renewsOn } }
          : start
      }
      continued={open?.entry}
      onFiling={setFiling}
      onFiled={showReport}
    />
  );
}
