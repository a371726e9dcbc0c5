import { REPORT_TYPES } from '@companion/core/reports/transitions';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ReportFormScreen } from '@/components/reports/form/ReportFormScreen';

export default function ReportFormRoute(): ReactElement {
  const params = useLocalSearchParams<{ type: string }>();
  const type = REPORT_TYPES.find((known) => known === params.type);
  return type ? <ReportFormScreen key={type} type={type} /> : <Redirect href="/reports/new" />;
}
