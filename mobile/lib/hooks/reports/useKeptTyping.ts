import type { ReportPayload } from '@companion/core/reports/payloads';
import type { ReportType } from '@companion/core/reports/transitions';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { queryClient } from '@/lib/services/queryClient';
import type { Typing } from '@/lib/services/reports/entries';
import { typingStore } from '@/lib/services/reports/typing';

const typingKey = (type: ReportType) => ['reportTyping', type];

/** What was left in this type's form, read afresh each time that the form opens. */
export function useStoredTyping(type: ReportType): UseQueryResult<Typing | null> {
  return useQuery({
    queryKey: typingKey(type),
    queryFn: () => typingStore(type).read(),
    staleTime: Infinity,
    gcTime: 0,
  });
}

/** Stores the form at every change. False while the latest change could not be stored. */
export function useKeptTyping(
  { subscribe, getValues }: UseFormReturn<ReportPayload>,
  type: ReportType,
  reportId: string,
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
        const typing = { reportId, values: { ...values } };
        queryClient.setQueryData(typingKey(type), typing);
        store.write(typing).then(
          () => setKept(true),
          () => setKept(false),
        );
      },
    });
  }, [subscribe, getValues, store, type, reportId]);
  return kept;
}
