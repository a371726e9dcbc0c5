// The tabs of a browser share one storage, so the app runs in one of them at a time, as on a phone.
const LOCK = 'instance';
// After a reload, the page before this one may still be letting go.
const GRACE_MS = 1000;

let replaced = false;

function giveWay(): void {
  replaced = true;
  // A form's question about unsaved text would keep this page alive.
  addEventListener('beforeunload', (event) => event.stopImmediatePropagation(), { capture: true });
  stop();
  location.reload();
}

/** Holds the lock for the life of the page. False if it was not granted. */
function hold(options: LockOptions): Promise<boolean> {
  return new Promise((resolve) => {
    let held = false;
    navigator.locks
      .request(LOCK, options, (lock) => {
        held = lock !== null;
        resolve(held);
        return held ? new Promise(() => undefined) : undefined;
      })
      .catch(() => (held ? giveWay() : resolve(false)));
  });
}

/** Whether the app may start in this tab. */
export async function claimInstance(): Promise<boolean> {
  // Over plain HTTP there are no locks and no vault either, which the app goes on to explain.
  if (!isSecureContext) return true;
  return (await hold({ ifAvailable: true })) || hold({ signal: AbortSignal.timeout(GRACE_MS) });
}

/** Stops the app in the tab that runs it, even one that the browser has put to sleep. */
export async function takeOverInstance(): Promise<void> {
  await hold({ steal: true });
}

/** For writes to storage. In a page that was replaced and is about to go, they never start or end. */
export function whileRunning(write: () => Promise<void>): Promise<void> {
  return replaced ? new Promise(() => undefined) : write();
}
