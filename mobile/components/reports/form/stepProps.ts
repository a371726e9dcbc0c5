import type { ReportPayload } from '@companion/core/reports/payloads';
import type { ReportType } from '@companion/core/reports/transitions';
import type { UseFormReturn } from 'react-hook-form';
import type { FormContext } from '@/lib/schemas/reportForm';

export interface StepProps {
  type: ReportType;
  form: UseFormReturn<ReportPayload>;
  context: FormContext;
}
