import { createCipheriv, createDecipheriv, createHmac, hkdfSync, randomBytes } from 'node:crypto';
import { OperatorError } from './errors';

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** Keys derived from SECRET_KEY, one for each purpose, so that no use can stand in for another. */
export class Secrets {
  private readonly keys = new Map<string, Buffer>();

  /** Imports and other commands that use no key may run without one. */
  constructor(private readonly secretKey: string | undefined) {}

  key(purpose: string): Buffer {
    if (!this.secretKey) throw new OperatorError('Set SECRET_KEY to the one that the server uses.');
    let key = this.keys.get(purpose);
    if (!key) {
      key = Buffer.from(hkdfSync('sha256', this.secretKey, '', purpose, 32));
      this.keys.set(purpose, key);
    }
    return key;
  }

  digest(purpose: string, ...parts: string[]): Buffer {
    return createHmac('sha256', this.key(purpose)).update(JSON.stringify(parts)).digest();
  }

  seal(purpose: string, plain: Uint8Array): Buffer {
    const nonce = randomBytes(NONCE_BYTES);
    const cipher = createCipheriv(CIPHER, this.key(purpose), nonce);
    return Buffer.concat([nonce, cipher.update(plain), cipher.final(), cipher.getAuthTag()]);
  }

  /** Null when the bytes were changed, or sealed under another key. */
  unseal(purpose: string, sealed: Buffer): Buffer | null {
    const key = this.key(purpose);
    try {
      const nonce = sealed.subarray(0, NONCE_BYTES);
      const decipher = createDecipheriv(CIPHER, key, nonce, { authTagLength: TAG_BYTES });
      decipher.setAuthTag(sealed.subarray(-TAG_BYTES));
      const plain = decipher.update(sealed.subarray(NONCE_BYTES, -TAG_BYTES));
      return Buffer.concat([plain, decipher.final()]);
    } catch {
      return null;
    }
  }
}
