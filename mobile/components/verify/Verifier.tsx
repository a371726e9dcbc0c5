import type { ReactElement } from 'react';
import { useShift } from '@/lib/hooks/verify/useShift';
import { useCheckpoint } from '@/lib/stores/checkpoint';
import { CameraScreen } from './CameraScreen';
import { TypedScreen } from './TypedScreen';

export function Verifier(): ReactElement {
  useShift();
  return useCheckpoint(({ input }) => input) === 'typed' ? <TypedScreen /> : <CameraScreen />;
}
