import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';
import { raiseBrightness } from '@/lib/device/display';
import { noteFailure } from '@/lib/device/failures';
import { usePreferences } from '@/lib/stores/preferences';

/** Keeps the screen awake while a code shows, and bright unless night mode is on. */
export function useCheckpointDisplay(codeShows: boolean): void {
  const tag = useId();
  const night = usePreferences(({ nightBrightness }) => nightBrightness);

  useEffect(() => (codeShows && !night ? raiseBrightness() : undefined), [codeShows, night]);

  useEffect(() => {
    if (!codeShows) return;
    // A battery saver may refuse; the code shows all the same.
    const awake = activateKeepAwakeAsync(tag).then(
      () => true,
      () => false,
    );
    return () =>
      void awake.then((held) => (held ? deactivateKeepAwake(tag) : undefined)).catch(noteFailure);
  }, [codeShows, tag]);
}
