import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { PinRequired } from '@/components/lock/PinRequired';
import { SectionStack } from '@/components/shell/SectionStack';
import { useUser } from '@/lib/stores/session';

export default function ConsoleLayout(): ReactElement {
  if (useUser().role !== 'editor') return <Redirect href="/" />;
  return (
    <PinRequired>
      <SectionStack />
    </PinRequired>
  );
}
