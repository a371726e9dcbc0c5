import { wholeDate } from '@companion/core/reports/payloads';
import { REPORT_TYPES } from '@companion/core/reports/transitions';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ReportFormScreen } from '@/components/reports/form/ReportFormScreen';

export default function ReportFormRoute(): ReactElement {
  const params = useLocalSearchParams<{ type: string; edit?: string; start?: string }>();
  const type = REPORT_TYPES.find((known) => known === params.type);
  if (!type) return <Redirect href="/reports/new" />;
  return (
    <ReportFormScreen
      key={[type, params.start].join()}
      type={type}
      editedId={params.edit}
      renewsOn={wholeDate(params.start)}
    />
  );
}
