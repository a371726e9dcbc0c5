import { useEffect } from 'react';
import { markCrashReports } from '@/lib/device/crashReports';
import { sweepSharedFiles } from '@/lib/device/sharing/shareFile';
import { followServer } from '@/lib/services/push/liveUpdates';
import { useSession } from '@/lib/stores/session';
import { useStartedUp } from '@/lib/stores/startUp';

/** Keeps what lies outside the vault in step with who is signed in. */
export function Upkeep(): null {
  const startedUp = useStartedUp();
  const userId = useSession(({ user }) => user?.id);
  useEffect(() => markCrashReports(userId), [userId]);
  useEffect(() => (startedUp ? sweepSharedFiles() : undefined), [startedUp, userId]);
  // Here, since the scanner can be open with none of a member's screens beneath it.
  useEffect(() => (startedUp && userId ? followServer(userId) : undefined), [startedUp, userId]);
  return null;
}
