// Whole keyboards as Windows lays them out: each row of keys alone, then with Shift.
const KEYBOARDS = {
  us: [
    "1234567890-=qwertyuiop[]asdfghjkl;'zxcvbnm,./",
    '!@#$%^&*()_+QWERTYUIOP{}ASDFGHJKL:"ZXCVBNM<>?',
  ],
  ukrainian: [
    '1234567890-=йцукенгшщзхїфівапролджєячсмитьбю.',
    '!"№;%:?*()_+ЙЦУКЕНГШЩЗХЇФІВАПРОЛДЖЄЯЧСМИТЬБЮ,',
  ],
  russian: [
    '1234567890-=йцукенгшщзхъфывапролджэячсмитьбю.',
    '!"№;%:?*()_+ЙЦУКЕНГШЩЗХЪФЫВАПРОЛДЖЭЯЧСМИТЬБЮ,',
  ],
} as const;

export interface ScannerSetUp {
  layout?: keyof typeof KEYBOARDS;
  capsLock?: boolean;
  prefix?: string;
  suffix?: string;
}

/** What a computer receives when a hand scanner presses the US keys for that text. */
export function typedByScanner(text: string, setUp: ScannerSetUp): string {
  const { layout = 'us', capsLock = false, prefix = '', suffix = '' } = setUp;
  const [plain, shifted] = KEYBOARDS[layout];
  const press = (character: string): string => {
    const withShift = KEYBOARDS.us[1].includes(character);
    const key = KEYBOARDS.us[withShift ? 1 : 0].indexOf(character);
    if (key < 0) return character;
    const isLetter = plain.charAt(key).toUpperCase() === shifted.charAt(key);
    return (withShift !== (capsLock && isLetter) ? shifted : plain).charAt(key);
  };
  return Array.from(prefix + text + suffix, press).join('');
}
