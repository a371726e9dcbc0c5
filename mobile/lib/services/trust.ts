import { openTrustList, type Trust } from '@companion/core/pass/trust';
import { fetchTrustList, type TaggedTrustList } from '@/lib/api/checkpoint';
import { useTrust } from '@/lib/stores/trust';
import { deviceEntry } from './storage/deviceEntry';

let held: TaggedTrustList | null = null;
let loading: Promise<void> | undefined;
let lastRequest = 0;
let heldRequest = 0;
let listsFromTabs = 0;

const entry = deviceEntry<TaggedTrustList>('trust', (theirs) => {
  listsFromTabs++;
  hold(theirs);
});

function hold(tagged: TaggedTrustList): void {
  const trust = openTrustList(tagged.list);
  held = tagged;
  useTrust.setState({ trust });
}

async function readStored(): Promise<void> {
  const text = await entry.read();
  if (text && !held) hold(JSON.parse(text));
}

/** The list on this phone, without touching the network. An unreadable one counts as none. */
export async function loadTrust(): Promise<Trust | null> {
  await (loading ??= readStored().catch(() => (loading = undefined)));
  if (!useTrust.getState().loaded) useTrust.setState({ loaded: true });
  return useTrust.getState().trust;
}

/** Fetches and stores the list. On any failure to get a sound one, the old one stays. */
export async function syncTrust(): Promise<void> {
  await loadTrust();
  const request = ++lastRequest;
  const listsBefore = listsFromTabs;
  const fetched = await fetchTrustList(held);
  // Another tab's list came meanwhile, and only a new request is surely later than that one's.
  if (listsFromTabs !== listsBefore) return syncTrust();
  // Order of asking decides, not `issuedAt`: the server's clock can be put back too.
  if (request < heldRequest) return;
  hold(fetched);
  heldRequest = request;
  await entry.write(fetched);
}
