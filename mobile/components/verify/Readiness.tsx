import type { ReactElement } from 'react';
import { useClock } from '@/lib/hooks/useClock';
import { useTrust } from '@/lib/stores/trust';
import { ListAge } from './ListAge';

/** Tells the guard before the first car arrives whether this phone can check a code. */
export function Readiness(): ReactElement | null {
  const { trust, loaded } = useTrust();
  const { time } = useClock();
  return loaded ? <ListAge issuedAt={trust?.issuedAt ?? null} at={time} /> : null;
}
