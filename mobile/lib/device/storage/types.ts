/** How entries are sealed. What is inside one has a version of its own, in its declaration. */
export const VAULT_FORMAT = 1;

/** Text by name. */
export interface TextStore {
  /** Null when absent or when no key opens it. Rejects when the device cannot be read right now. */
  get(name: string): Promise<string | null>;
  set(name: string, text: string): Promise<void>;
  remove(names: string[]): Promise<void>;
  names(): Promise<string[]>;
}

/** Encrypted with a key that never leaves the device. */
export interface SealedStore extends TextStore {
  /** Destroys the key first, so that whatever an interruption leaves behind is unreadable. */
  destroy(): Promise<void>;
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
