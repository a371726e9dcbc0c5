import type { SampleName } from '@companion/core/api/checkpoint';
import { useMutation } from '@tanstack/react-query';
import { fetchSample } from '@/lib/api/checkpoint';
import { takeTyped } from '@/lib/services/checkpoint/checkpoint';

interface SampleCheck {
  check(sample: SampleName): void;
  fetching: SampleName | null;
  error: Error | null;
}

/** Fetches one of the demo's codes, and hands it over as a scanner would. */
export function useSampleCheck(onBegun: () => void): SampleCheck {
  const { mutate, isPending, variables, error } = useMutation({ mutationFn: fetchSample });
  const check = (sample: SampleName) =>
    // Given here, it is not called once the guard has cancelled.
    mutate(sample, {
      onSuccess({ code, photoCode }) {
        onBegun();
        takeTyped(code);
        if (photoCode) takeTyped(photoCode);
      },
    });
  return { check, fetching: isPending ? variables : null, error };
}
