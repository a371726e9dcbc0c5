import { fetchHealth } from '@/lib/api/account';
import { api } from '@/lib/api/client';
import { errorCode, errorMessage, isRetryable, isUnreachable } from '@/lib/api/errors';
import { noteFailure } from '@/lib/device/failures';
import { CONTENT_TYPING } from '@/lib/stores/contentTyping';
import {
  storedOutbox,
  useOutboxView,
  type OutboxItem,
  type OutboxWrite,
} from '@/lib/stores/outbox';
import { backoffMs } from '@/lib/utils/backoff';
import { oneAtATime } from '@/lib/utils/oneAtATime';
import { currentSession, requireSession, type Session } from './account/session';
import { now } from './clock';
import { ON_DELIVERY, ON_REFUSAL } from './deliveries';
import { queryClient } from './queryClient';
import { halfTypedIds } from './reports/typing';
import { queriesRestored, queriesStored } from './storedQueries';

type Listener = (item: OutboxItem) => void;

const deliveryListeners = new Set<Listener>();
const refusalListeners = new Set<Listener>();
const followedSessions = new WeakSet<Session>();
let retryTimer: ReturnType<typeof setTimeout> | undefined;
let failedRounds = 0;

const isPending = (item: OutboxItem) => item.refusal === null;
/** Nobody cancels a lesson's mark, and one that is refused leaves nothing to put right. */
const isMark = (item: OutboxItem) => item.kind === 'lesson';
const without = (items: OutboxItem[], id: string) => items.filter((item) => item.id !== id);
// While a write is on its way, it can be cancelled and another added under its id.
const isSame = (a: OutboxItem, b: OutboxItem) => a.id === b.id && a.queuedAt === b.queuedAt;

function show(session: Session, items: OutboxItem[]): OutboxItem[] {
  if (session.signal.aborted) return items;
  const gone = useOutboxView.getState().items.filter(({ id }) => !items.some((it) => it.id === id));
  useOutboxView.setState({ userId: session.userId, items });
  // Cancelled ones too, since they may have arrived.
  for (const { refreshes } of gone) void queryClient.invalidateQueries({ queryKey: refreshes });
  return items;
}

function follow(session: Session): void {
  if (followedSessions.has(session)) return;
  followedSessions.add(session);
  session.signal.addEventListener('abort', () => {
    clearTimeout(retryTimer);
    failedRounds = 0;
    useOutboxView.setState(useOutboxView.getInitialState());
  });
}

async function read(session: Session): Promise<OutboxItem[]> {
  follow(session);
  return show(session, (await session.vault.read(storedOutbox)) ?? []);
}

async function change(
  session: Session,
  edit: (items: OutboxItem[]) => OutboxItem[],
): Promise<OutboxItem[]> {
  follow(session);
  const items = await session.vault.update(storedOutbox, (stored) => {
    const edited = edit(stored ?? []);
    return edited.length > 0 ? edited : null;
  });
  return show(session, items ?? []);
}

/** False if the item has left the outbox. */
async function amend(
  session: Session,
  item: OutboxItem,
  patch: Partial<OutboxItem>,
): Promise<boolean> {
  const items = await change(session, (all) =>
    all.map((other) => (isSame(other, item) ? { ...other, ...patch } : other)),
  );
  return items.some((other) => isSame(other, item));
}

async function remove(session: Session, item: OutboxItem): Promise<void> {
  await change(session, (items) => items.filter((other) => !isSame(other, item)));
}

function retryIfPending(items: OutboxItem[]): void {
  clearTimeout(retryTimer);
  if (items.some(isPending)) retryTimer = setTimeout(drainOutbox, backoffMs(failedRounds));
}

async function send(session: Session, item: OutboxItem): Promise<void> {
  // A failed send cannot be told from a lost reply. Asking first keeps an item that was filed
  // with no signal certainly unsent, so that cancelling it is certain too.
  if (!item.mayHaveArrived && !isMark(item)) await fetchHealth();
  const stillThere = item.mayHaveArrived
    ? (await read(session)).some((other) => isSame(other, item))
    : await amend(session, item, { mayHaveArrived: true });
  if (!stillThere || session.signal.aborted) return;

  let reply: unknown;
  try {
    reply = (await api.post(item.path, item.body)).data;
  } catch (error) {
    const code = errorCode(error);
    if (isRetryable(error) || code === null) throw error;
    const refusal = { code, message: errorMessage(error) };
    await queriesRestored();
    if (session.signal.aborted) return;
    ON_REFUSAL[item.kind]?.(item, code);
    if (isMark(item)) return remove(session, item);
    if (await amend(session, item, { mayHaveArrived: false, refusal })) {
      refusalListeners.forEach((listener) => listener(item));
    }
    // Whatever made the server refuse, this phone did not know of it.
    void queryClient.invalidateQueries({ queryKey: item.refreshes });
    return;
  }
  // The stored list must be back in the cache first, or this item alone would replace it.
  await queriesRestored();
  if (session.signal.aborted) return;
  ON_DELIVERY[item.kind](item, reply);
  deliveryListeners.forEach((listener) => listener(item));
  // Whenever the app is closed, the item is in the stored outbox or in its stored list.
  await queriesStored();
  await remove(session, item);
}

/** Tries each pending item in turn, and rejects with the last failure. */
async function sendPending(session: Session): Promise<void> {
  let failure: unknown;
  const pending = (await read(session)).filter(isPending);
  // A signal may last for seconds, so marks wait for the rest.
  for (const item of [...pending.filter((each) => !isMark(each)), ...pending.filter(isMark)]) {
    try {
      await send(session, item);
    } catch (error) {
      failure = error;
      // One item that the server keeps failing on must not hold up the rest.
      if (isUnreachable(error)) break;
    }
  }
  if (failure) throw failure;
}

/** Sends what is pending, one item at a time, and retries later by itself. */
export const drainOutbox = oneAtATime(async (): Promise<void> => {
  const session = currentSession();
  if (!session) return;
  try {
    await sendPending(session);
    failedRounds = 0;
    useOutboxView.setState({ delay: null });
  } catch (error) {
    if (session.signal.aborted) return;
    failedRounds++;
    noteFailure(error);
    useOutboxView.setState({ delay: errorMessage(error) });
  }
  retryIfPending(useOutboxView.getState().items);
});

/**
 * Resolves once the write is stored, and sends it after that. Rejects if it could not be stored.
 * Resolves to false, changing nothing, if a write with that id is still pending.
 */
export async function addToOutbox<Body, Shown = unknown>(
  write: OutboxWrite<Body, Shown>,
): Promise<boolean> {
  const item = { ...write, queuedAt: now().toISOString(), mayHaveArrived: false, refusal: null };
  const items = await change(requireSession(), (all) =>
    all.some((other) => other.id === write.id && isPending(other))
      ? all
      : [...without(all, write.id), item],
  );
  void drainOutbox();
  return items.includes(item);
}

/** Takes an item out and returns it, unless it has been delivered. See its `mayHaveArrived`. */
export async function takeFromOutbox(id: string): Promise<OutboxItem | undefined> {
  let cancelled: OutboxItem | undefined;
  await change(requireSession(), (items) => {
    cancelled = items.find((item) => item.id === id);
    return without(items, id);
  });
  return cancelled;
}

/** How many items a sign-out would destroy: pending, refused or still in a form. */
export async function countUnsent(): Promise<number> {
  const session = requireSession();
  const [queued, halfTyped] = await Promise.all([read(session), halfTypedIds()]);
  const forms = await Promise.all(CONTENT_TYPING.map((family) => session.vault.keysOf(family)));
  return new Set([...queued.map(({ id }) => id), ...halfTyped]).size + forms.flat().length;
}

/** Hears that the server has taken an item. Returns the way to stop. */
export function onDelivered(listener: Listener): () => void {
  deliveryListeners.add(listener);
  return () => deliveryListeners.delete(listener);
}

/** Hears that an item has become "Not sent". Returns the way to stop. */
export function onRefused(listener: Listener): () => void {
  refusalListeners.add(listener);
  return () => refusalListeners.delete(listener);
}
