import type { ReportPayload } from '@companion/core/reports/payloads';
import type { ReportType } from '@companion/core/reports/transitions';
import type { ComponentType } from 'react';
import { Confirmation } from './Confirmation';
import { ContractDetails, ReturnDetails, TransferDetails } from './detailSteps';
import type { StepProps } from './stepProps';
import { TermChoice } from './TermChoice';

interface Step {
  name: 'term' | 'details' | 'confirm';
  /** Checked before the next step, in the order shown. */
  fields: (keyof ReportPayload)[];
  Body: ComponentType<StepProps>;
}

const confirm: Step = { name: 'confirm', fields: [], Body: Confirmation };

export const STEPS: Record<ReportType, [Step, ...Step[]]> = {
  contract: [
    { name: 'term', fields: ['startDate', 'termId'], Body: TermChoice },
    { name: 'details', fields: ['phone', 'note', 'consent'], Body: ContractDetails },
    confirm,
  ],
  returnAfterLeave: [
    {
      name: 'details',
      fields: ['leftOn', 'reason', 'phone', 'wishedUnitCode'],
      Body: ReturnDetails,
    },
    confirm,
  ],
  corpsTransfer: [
    { name: 'details', fields: ['targetUnitCode', 'phone', 'note'], Body: TransferDetails },
    confirm,
  ],
};
