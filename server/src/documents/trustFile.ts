import { readFileSync, statSync } from 'node:fs';
import { openTrustList, type Trust } from '@companion/core/pass/trust';
import { OperatorError, rootCause } from '../platform/errors';

// Room for eight million withdrawals.
const MAX_BYTES = 64 * 2 ** 20;

function readTrustFile(path: string): Trust {
  try {
    if (statSync(path).size > MAX_BYTES) throw new Error('it is over 64 MB');
    const bytes = readFileSync(path);
    // Windows PowerShell's `>` writes UTF-16, and Notepad may add a byte-order mark to UTF-8.
    const encoding = bytes[0] === 0xff && bytes[1] === 0xfe ? 'utf-16le' : 'utf-8';
    return openTrustList(JSON.parse(new TextDecoder(encoding).decode(bytes)));
  } catch (error) {
    throw new OperatorError(`Cannot use the trust list ${path}: ${rootCause(error).message}`);
  }
}

/** Changes whenever the file does. A pipe has none: it can be read only once. */
function versionOf(path: string): string | null {
  const file = statSync(path, { throwIfNoEntry: false });
  return file?.isFile() ? `${file.ino} ${file.size} ${file.mtimeMs}` : null;
}

/**
 * Reads the file now, and again whenever it has changed, so that a gate that runs for days learns
 * of withdrawals. If a new copy is unusable, the last good one stays.
 */
export function followTrustFile(path: string, warn: (message: string) => void): () => Trust {
  let version = versionOf(path);
  let trust = readTrustFile(path);
  return () => {
    const latest = versionOf(path);
    if (latest === null || latest === version) return trust;
    version = latest;
    try {
      trust = readTrustFile(path);
    } catch (error) {
      warn(`${rootCause(error).message}. The previous list stays in use.`);
    }
    return trust;
  };
}
