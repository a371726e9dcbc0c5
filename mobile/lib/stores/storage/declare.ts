import type { ZodType } from 'zod';
import { noteFailure } from '@/lib/device/failures';
import { NewerFormatError, StorageError } from '@/lib/device/storage/types';

/**
 * - `device`: nothing personal. Stored in the clear, and outlasts every sign-out.
 * - `member`: work that exists nowhere else. It waits through a forced sign-out for the same
 *   member, and goes when they sign out by choice.
 * - `signIn`: goes when the sign-in ends, however it ends.
 * - `visitor`: typed by someone who is signing in. Encrypted, and goes when a sign-in begins.
 */
export type Owner = 'device' | 'member' | 'signIn' | 'visitor';

export interface Stored<Value, Of extends Owner = Owner> {
  /** Not encrypted, and never changed once released. */
  name: string;
  owner: Of;
  /** Checked at each read and write. */
  schema: ZodType<Value>;
  version: number;
  /** By version, the step to the next one. A step that is missing, or gives null, drops the value. */
  migrations?: Record<number, (old: never) => unknown>;
  /** Kept in the Keychain or Keystore itself, where putting the app's files back cannot undo it. */
  secure?: Of extends 'signIn' ? true : never;
}

export function declareStored<Value, Of extends Owner>(
  stored: Stored<Value, Of>,
): Stored<Value, Of> {
  return stored;
}

/** One of many values that share a declaration, such as each form's text. The key is not encrypted. */
export function keyed<Value, Of extends Owner>(
  family: Stored<Value, Of>,
  key: string,
): Stored<Value, Of> {
  return { ...family, name: `${family.name}:${key}` };
}

// Version 1 is bare JSON, which never starts like this.
const VERSION_MARK = /^v(\d+):/;

/** Throws for a value that could not be read back. */
export function toText<Value>({ schema, version }: Stored<Value>, value: Value): string {
  schema.parse(value);
  return (version > 1 ? `v${version}:` : '') + JSON.stringify(value);
}

export function fromText<Value>(stored: Stored<Value>, text: string): Value | null {
  const writtenAs = Number(VERSION_MARK.exec(text)?.[1] ?? 1);
  if (writtenAs > stored.version) throw new NewerFormatError(`${stored.name} v${writtenAs}`);
  try {
    let value: unknown = JSON.parse(text.replace(VERSION_MARK, ''));
    for (let version = writtenAs; version < stored.version; version++) {
      const migrate = stored.migrations?.[version];
      if (!migrate && stored.owner === 'member') throw new Error(`No migration from v${version}`);
      value = migrate ? migrate(value as never) : null;
      if (value === null) return null;
    }
    return stored.schema.parse(value);
  } catch (cause) {
    const unreadable = new StorageError(`${stored.name} does not fit its declaration`, { cause });
    // A member's work must not be taken for absent and written over. The rest can be had again.
    if (stored.owner === 'member') throw unreadable;
    noteFailure(unreadable);
    return null;
  }
}
