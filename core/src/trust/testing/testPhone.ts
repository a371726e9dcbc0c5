import { nobleVerify } from '../../pass/nobleSignatures';
import { exampleClaims } from '../../pass/testing/example';
import type { Verify } from '../../pass/types';
import { fetchList, type ListSource } from '../fetching';
import { frameOf } from '../frame';
import { trustOf } from '../heldList';
import { createListKeeper } from '../keeper';
import type { ListFiles } from '../listFolder';
import { recordsToShow } from '../showing';
import { createTaker, type HandOver } from '../taking';

/** A disk that can fill up: past `room` changes, a write is cut short and every change fails. */
export class MemoryFiles implements ListFiles {
  readonly stored = new Map<string, Uint8Array>();
  room = Infinity;

  names = async () => [...this.stored.keys()];
  read = async (name: string) => this.stored.get(name)!;

  async write(name: string, bytes: Uint8Array) {
    this.stored.set(name, bytes.slice(0, this.room > 0 ? undefined : -1));
    if (this.room-- <= 0) throw new Error('The disk is full');
  }

  async remove(name: string) {
    if (this.room-- <= 0) throw new Error('The disk is full');
    this.stored.delete(name);
  }
}

/** The app's handling of the list, without the app. */
export class TestPhone<Files extends ListFiles = MemoryFiles> {
  readonly keeper;
  readonly take;

  constructor(
    readonly files = new MemoryFiles() as ListFiles as Files,
    private readonly verify: Verify = nobleVerify,
  ) {
    this.keeper = createListKeeper({ files });
    this.take = createTaker(this.keeper, verify);
  }

  restarted = () => new TestPhone(this.files, this.verify);
  trust = async () => trustOf(await this.keeper.load());

  async sync(fetchPart: ListSource['fetchPart'], elapsedMs = () => 0): Promise<this> {
    await fetchList(this.keeper, { fetchPart, elapsedMs });
    return this;
  }

  /** How many of these passes it would call withdrawn. */
  async countWithdrawn(passIds: Uint8Array[]): Promise<number> {
    const trust = await this.trust();
    return passIds.filter((passId) => trust?.findPass({ ...exampleClaims, passId }) === 'withdrawn')
      .length;
  }

  async show(count: number, random = Math.random): Promise<string[]> {
    const records = recordsToShow(await this.keeper.load(), random);
    return Array.from({ length: count }, () => frameOf(records.next().value!));
  }

  /** Gives what the screen says after the last frame. */
  async scan(frames: string[], now: Date): Promise<HandOver | undefined> {
    let progress;
    for (const frame of frames) progress = await this.take(frame, now);
    return progress;
  }
}
