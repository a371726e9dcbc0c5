import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { SectionStack } from '@/components/shell/SectionStack';
import { useUser } from '@/lib/stores/session';

export default function QueueLayout(): ReactElement {
  return useUser().role === 'reviewer' ? <SectionStack /> : <Redirect href="/" />;
}
