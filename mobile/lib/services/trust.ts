import { openTrustList, type Trust } from '@companion/core/pass/trust';
import { fetchTrustList, type TaggedTrustList } from '@/lib/api/checkpoint';
import { useTrust } from '@/lib/stores/trust';
import { deviceEntry } from './storage/deviceEntry';

interface HeldList extends TaggedTrustList {
  /** The `issuedAt` of the list that was held when this one was asked for. */
  askedAfter?: string;
}

let held: HeldList | null = null;
let loading: Promise<void> | undefined;
let lastRequest = 0;
let heldRequest = 0;
let heldFromTab = false;

const entry = deviceEntry<HeldList>('trust', (theirs) => {
  const overlapped = !followsHeld(theirs);
  if (isLaterThanHeld(theirs)) {
    hold(theirs);
    heldFromTab = true;
  }
  // The tab with the earlier list may have written last, as one does that has just woken.
  if (held && overlapped) void Promise.allSettled([entry.writeQuietly(held)]);
});

function followsHeld({ askedAfter }: HeldList): boolean {
  return !held || askedAfter === held.list.issuedAt;
}

/** When two tabs' requests overlap, only the server's time tells which was later. */
function isLaterThanHeld(other: HeldList): boolean {
  return !held || followsHeld(other) || other.list.issuedAt > held.list.issuedAt;
}

function hold(tagged: HeldList): void {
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
  const askedAfter = held?.list.issuedAt;
  const fetched = { ...(await fetchTrustList(held)), askedAfter };
  // Order of asking decides, not `issuedAt`: the server's clock can be put back too.
  if (request < heldRequest) return;
  if (heldFromTab && !isLaterThanHeld(fetched)) return;
  hold(fetched);
  heldRequest = request;
  heldFromTab = false;
  await entry.write(fetched);
}
