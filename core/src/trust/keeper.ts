import type { Trust } from '../pass/trust';
import { EMPTY_LIST, withPages, type HeldList } from './heldList';
import { openListFolder, type ListFiles, type ListFolder } from './listFolder';

export interface KeeperPorts {
  files: ListFiles;
  readInherited?(): Promise<Trust | null>;
  /** `isStored` is false while the list holds more than storage would take. */
  onChange?(list: HeldList, isStored: boolean): void;
}

/** The one copy of a phone's list, kept in step with its storage. */
export interface ListKeeper {
  /** Rejects if storage cannot be read, and tries again at the next call. */
  load(): Promise<HeldList>;
  /** Changes take turns. Rejects if the result cannot be stored. */
  change(apply: (list: HeldList) => HeldList): Promise<HeldList>;
}

/** What could not be stored still counts against a pass, but neither ages the list nor prunes it. */
function unstored(before: HeldList, after: HeldList): HeldList {
  return {
    ...before,
    keys: after.keys,
    issuedAt: after.issuedAt,
    fetched: withPages(before.fetched, after.fetched.values()),
    handed: withPages(before.handed, after.handed.values()),
  };
}

export function createListKeeper({ files, readInherited, onChange }: KeeperPorts): ListKeeper {
  let list = EMPTY_LIST;
  let folder: ListFolder | undefined;
  let turn: Promise<unknown> = Promise.resolve();

  function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    const result = turn.then(work, work);
    turn = result;
    return result;
  }

  function hold(next: HeldList, isStored: boolean): void {
    list = next;
    onChange?.(next, isStored);
  }

  async function open(): Promise<ListFolder> {
    // Finding nothing is not final: a locked phone may have hidden what there is.
    if (folder && list !== EMPTY_LIST) return folder;
    folder = await openListFolder(files);
    const inherited = (await readInherited?.()) ?? null;
    const latest = folder.found ?? inherited;
    if (latest) {
      const { keys, issuedAt } = latest;
      hold({ ...(folder.found ?? EMPTY_LIST), keys, issuedAt, inherited }, true);
    }
    return folder;
  }

  return {
    async load() {
      // Once there is a list, a verdict never waits for a save.
      if (list === EMPTY_LIST) await inTurn(open);
      return list;
    },

    change: (apply) =>
      inTurn(async () => {
        const { save } = await open();
        const next = apply(list);
        if (next === list) return list;
        try {
          await save(next);
        } catch (error) {
          hold(unstored(list, next), false);
          throw error;
        }
        hold(next, true);
        return next;
      }),
  };
}
