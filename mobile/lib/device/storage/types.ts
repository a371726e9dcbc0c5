/** Bumped, with a migration, whenever a stored entry changes shape. */
export const VAULT_FORMAT = 1;

/** Encrypted text by name. Each platform has one. */
export interface SealedStore {
  /** Null when absent or when no key opens it. Rejects when the device cannot be read right now. */
  get(name: string): Promise<string | null>;
  set(name: string, text: string): Promise<void>;
  remove(names: string[]): Promise<void>;
  names(): Promise<string[]>;
  /** Destroys the key first, so that whatever an interruption leaves behind is unreadable. */
  destroy(): Promise<void>;
}

/** What the browser tabs of one profile need to share storage. A phone runs one copy of the app. */
export interface Tabs {
  /** Runs the tasks of one name one at a time, across all tabs. Not re-entrant. */
  exclusively<Result>(name: string, task: () => Promise<Result>): Promise<Result>;
  announce(topic: string, value?: unknown): void;
  /** Hears the other tabs only. Returns the way to stop. */
  listen(topic: string, listener: (value: unknown) => void): () => void;
}

export class StorageError extends Error {
  override name = 'StorageError';
}

export class NewerFormatError extends StorageError {
  override name = 'NewerFormatError';
}

/** The sign-in that this work belonged to is over. */
export class SignedOutError extends Error {
  override name = 'SignedOutError';
}
