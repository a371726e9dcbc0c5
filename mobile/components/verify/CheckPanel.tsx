import type { Outcome } from '@companion/core/checkpoint/outcome';
import type { ReactElement } from 'react';
import { ClockWarning } from '@/components/clock/ClockWarning';
import { HandOverProgress } from '@/components/handOver/HandOverProgress';
import { CorrectionAlert } from './CorrectionAlert';
import { Result } from './Result';

/** All that the guard must read, the most urgent first, however the codes come in. */
export function CheckPanel({ outcome }: { outcome: Outcome | null }): ReactElement {
  return (
    <>
      <CorrectionAlert />
      {outcome ? <Result outcome={outcome} /> : <ClockWarning />}
      <HandOverProgress />
    </>
  );
}
