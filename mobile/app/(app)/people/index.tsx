import type { ReactElement } from 'react';
import { NobodyOpen } from '@/components/people/NobodyOpen';
import { PeopleScreen } from '@/components/people/PeopleScreen';
import { useIsDesk } from '@/components/ui/TwoPanes';

export default function PeopleRoute(): ReactElement {
  return useIsDesk() ? <NobodyOpen /> : <PeopleScreen />;
}
