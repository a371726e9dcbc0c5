import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { noteFailure } from '@/lib/device/failures';
import { typingQueryOf, typingStoreOf } from '@/lib/services/keptTyping';
import type { Stored } from '@/lib/stores/storage/declare';

/** What a form starts from: null if nothing was kept. Typing does not redraw the caller. */
export function useEarlierTyping<Typed>(
  stored: Stored<Typed, 'member'>,
): UseQueryResult<Typed | null> {
  return useQuery({ ...typingQueryOf(stored), notifyOnChangeProps: ['status'] });
}

interface KeptTyping {
  /** False while the latest change could not be stored. */
  isKept: boolean;
  discard: () => void;
}

/** Stores the form at every change, as `toTyped` gives it. Both are taken when the form opens. */
export function useKeptTyping<Values extends FieldValues, Typed>(
  { subscribe, getValues }: Pick<UseFormReturn<Values>, 'subscribe' | 'getValues'>,
  stored: Stored<Typed, 'member'>,
  toTyped: (values: Values) => NoInfer<Typed>,
): KeptTyping {
  const [isKept, setIsKept] = useState(true);
  const [store] = useState(() => typingStoreOf(stored));
  const [write] = useState(() => (values: Values) => store.write(toTyped(values)));

  useEffect(() => {
    let last = JSON.stringify(getValues());
    return subscribe({
      formState: { values: true },
      callback({ values }) {
        // The form also calls when nothing was typed, which after a submit would undo the clearing.
        const text = JSON.stringify(values);
        if (text === last) return;
        last = text;
        // A copy, since the form goes on changing its own.
        write(JSON.parse(text)).then(
          () => setIsKept(true),
          (error: unknown) => {
            setIsKept(false);
            noteFailure(error);
          },
        );
      },
    });
  }, [subscribe, getValues, write]);

  return { isKept, discard: () => void store.clear().catch(noteFailure) };
}
