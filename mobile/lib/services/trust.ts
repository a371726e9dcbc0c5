import { openTrustList, type Trust } from '@companion/core/pass/trust';
import { fetchList } from '@companion/core/trust/fetching';
import { trustOf, type PhoneTrust } from '@companion/core/trust/heldList';
import { createListKeeper } from '@companion/core/trust/keeper';
import { fetchPart } from '@/lib/api/trust';
import { noteFailure } from '@/lib/device/failures';
import { listFiles } from '@/lib/device/listFiles';
import { deviceStorage } from '@/lib/stores/storage/deviceStorage';
import { inheritedList, useTrust } from '@/lib/stores/trust';
import { oneAtATime } from '@/lib/utils/oneAtATime';

async function readInherited(): Promise<Trust | null> {
  try {
    const stored = await deviceStorage.read(inheritedList);
    return stored && openTrustList(stored.list);
  } catch (error) {
    // Android can never read back a row of over 2 MB, and that must not bar a new list.
    noteFailure(error);
    return null;
  }
}

export const listKeeper = createListKeeper({
  files: listFiles,
  readInherited,
  onChange: (list, isStored) => useTrust.setState({ list, isStored, trust: trustOf(list) }),
});

/** The list on this phone, without touching the network. An unreadable one counts as none. */
export async function loadTrust(): Promise<PhoneTrust | null> {
  await listKeeper.load().catch(noteFailure);
  if (!useTrust.getState().loaded) useTrust.setState({ loaded: true });
  return useTrust.getState().trust;
}

/** Fetches and stores what the list lacks. If it rejects, the parts that had arrived are kept. */
export const syncTrust = oneAtATime(async (): Promise<void> => {
  await loadTrust();
  useTrust.setState({ isFetching: true });
  try {
    await fetchList(listKeeper, { fetchPart, elapsedMs: () => performance.now() });
  } finally {
    useTrust.setState({ isFetching: false });
  }
  await deviceStorage.remove(inheritedList);
});
