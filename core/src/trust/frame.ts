import { decodeBase45, encodeBase45 } from '../pass/base45';
import { MAX_RECORD_BYTES, readRecord, type ListRecord } from './records';

const FRAME_PREFIX = 'SL1:';
const MAX_FRAME_LENGTH = FRAME_PREFIX.length + Math.ceil(MAX_RECORD_BYTES * 1.5);

/** The text of the QR that hands one record to another phone. */
export function frameOf({ bytes }: Pick<ListRecord, 'bytes'>): string {
  return FRAME_PREFIX + encodeBase45(bytes);
}

/** Null for any text that is no frame. Nothing in it is to be believed until its signature is. */
export function readFrame(text: string): ListRecord | null {
  if (text.length > MAX_FRAME_LENGTH || !text.startsWith(FRAME_PREFIX)) return null;
  const bytes = decodeBase45(text.slice(FRAME_PREFIX.length));
  try {
    return bytes && readRecord(bytes);
  } catch {
    return null;
  }
}
