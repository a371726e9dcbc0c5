import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { AppFrame } from '@/components/shell/AppFrame';
import { Upkeep } from '@/components/shell/Upkeep';
import { watchAbsences } from '@/lib/services/lock/absence';
import { queryClient } from '@/lib/services/queryClient';
import { startSyncTriggers } from '@/lib/services/syncTriggers';
import { useSession } from '@/lib/stores/session';
import { finishStartUpSoon } from '@/lib/stores/startUp';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

// Storage is read while React is still starting, and the sync leaves before any screen's request.
startSyncTriggers();
// Not in an effect: Android may unmount every screen and keep the app's memory.
watchAbsences();

function Routes(): ReactElement {
  const signedIn = useSession(({ user }) => user !== null);
  useEffect(finishStartUpSoon, []);
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={signedIn}>
        <Stack.Screen name="(app)" />
      </Stack.Protected>
      <Stack.Protected guard={!signedIn}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
      <Stack.Screen name="verify" options={{ presentation: 'fullScreenModal' }} />
    </Stack>
  );
}

export default function RootLayout(): ReactElement {
  const opening = useSession(({ storage }) => storage === 'opening');
  return (
    <QueryClientProvider client={queryClient}>
      <AppFrame>{!opening && <Routes />}</AppFrame>
      <Upkeep />
    </QueryClientProvider>
  );
}
