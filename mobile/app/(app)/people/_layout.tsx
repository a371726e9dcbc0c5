import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { PinRequired } from '@/components/lock/PinRequired';
import { PeopleScreen } from '@/components/people/PeopleScreen';
import { TwoPanes } from '@/components/ui/TwoPanes';
import { useUser } from '@/lib/stores/session';

export default function PeopleLayout(): ReactElement {
  if (useUser().role !== 'reviewer') return <Redirect href="/" />;
  return (
    <PinRequired>
      <TwoPanes list={<PeopleScreen />} />
    </PinRequired>
  );
}
