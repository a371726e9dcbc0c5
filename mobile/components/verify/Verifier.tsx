import { useState, type ReactElement } from 'react';
import { useShift } from '@/lib/hooks/verify/useShift';
import { CameraScreen } from './CameraScreen';
import { TypedScreen } from './TypedScreen';

export function Verifier(): ReactElement {
  const [isTyping, setIsTyping] = useState(false);
  useShift();
  return isTyping ? (
    <TypedScreen onScan={() => setIsTyping(false)} />
  ) : (
    <CameraScreen onType={() => setIsTyping(true)} />
  );
}
