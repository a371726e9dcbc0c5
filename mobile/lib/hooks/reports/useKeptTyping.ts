import type { ReportPayload } from '@companion/core/reports/payloads';
import type { ReportType } from '@companion/core/reports/transitions';
import { useEffect, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { noteFailure } from '@/lib/device/failures';
import { typingStore } from '@/lib/services/reports/typing';
import type { Typing } from '@/lib/stores/reportTyping';

/** Stores the form at every change. False while the latest change could not be stored. */
export function useKeptTyping(
  { subscribe, getValues }: UseFormReturn<ReportPayload>,
  type: ReportType,
  start: Typing,
): boolean {
  const [kept, setKept] = useState(true);
  const [store] = useState(() => typingStore(type));

  useEffect(() => {
    let last = JSON.stringify(getValues());
    return subscribe({
      formState: { values: true },
      callback({ values }) {
        // The form also calls when nothing was typed, which after a submit would undo the clearing.
        const text = JSON.stringify(values);
        if (text === last) return;
        last = text;
        store.write({ ...start, values: { ...values } }).then(
          () => setKept(true),
          (error: unknown) => {
            setKept(false);
            noteFailure(error);
          },
        );
      },
    });
  }, [subscribe, getValues, store, start]);
  return kept;
}
