import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { PinRequired } from '@/components/lock/PinRequired';
import { QueueList } from '@/components/queue/QueueScreen';
import { TwoPanes } from '@/components/ui/TwoPanes';
import { useUser } from '@/lib/stores/session';

export default function QueueLayout(): ReactElement {
  if (useUser().role !== 'reviewer') return <Redirect href="/" />;
  return (
    <PinRequired>
      <TwoPanes list={<QueueList />} />
    </PinRequired>
  );
}
