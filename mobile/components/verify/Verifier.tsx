import type { ReactElement } from 'react';
import { TapShield } from '@/components/ui/TapShield';
import { useShift } from '@/lib/hooks/verify/useShift';
import { useCheckpoint } from '@/lib/stores/checkpoint';
import { CameraScreen } from './CameraScreen';
import { TypedScreen } from './TypedScreen';

export function Verifier(): ReactElement {
  useShift();
  const isTyped = useCheckpoint(({ input }) => input === 'typed');
  return (
    <>
      {isTyped ? <TypedScreen /> : <CameraScreen />}
      {/* On an iPhone this screen lies over the app's own shield. */}
      <TapShield />
    </>
  );
}
