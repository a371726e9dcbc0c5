import { Stack } from 'expo-router';
import { Fragment, type ReactElement } from 'react';
import { LockGate } from '@/components/lock/LockGate';
import { LiveReports } from '@/components/reports/LiveReports';
import { useSession } from '@/lib/stores/session';
import { useStartedUp } from '@/lib/stores/startUp';

export const unstable_settings = { anchor: '(tabs)' };

export default function SignedInLayout(): ReactElement | null {
  const userId = useSession(({ user }) => user?.id);
  const startedUp = useStartedUp();
  if (!userId) return null;
  // The key keeps one member's screens from ever being reused for the next.
  return (
    <Fragment key={userId}>
      <LockGate>
        <Stack screenOptions={{ headerShown: false }} />
      </LockGate>
      {startedUp && <LiveReports />}
    </Fragment>
  );
}
