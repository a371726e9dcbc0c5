import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { QueueList } from '@/components/queue/QueueScreen';
import { TwoPanes } from '@/components/ui/TwoPanes';
import { useUser } from '@/lib/stores/session';

export default function QueueLayout(): ReactElement {
  return useUser().role === 'reviewer' ? <TwoPanes list={<QueueList />} /> : <Redirect href="/" />;
}
