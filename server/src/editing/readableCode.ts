import { randomInt } from 'node:crypto';

// No 0, 1, I or O: people read these codes aloud and copy them by hand.
const ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

/** 60 random bits, as `7KQM-X2WD-9HTR`. */
export function readableCode(): string {
  const group = () =>
    Array.from({ length: 4 }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
  return [group(), group(), group()].join('-');
}
