import { useIsFocused } from '@react-navigation/native';
import { useLiveStatus } from '@/lib/stores/liveStatus';

const POLL_MS = 5_000;

/** A `refetchInterval` that keeps the screen in view current while the event stream is down. */
export function usePollWhileDown(): number | false {
  const focused = useIsFocused();
  const connected = useLiveStatus((status) => status.connected);
  return focused && !connected && POLL_MS;
}
