import { create, type QRCodeMaskPattern } from 'qrcode';

const MASKS = 8;

export interface Drawing {
  /** An SVG path whose stroke is one module wide. */
  path: string;
  /** Along one side. */
  modules: number;
}

/** Not `QrSquare`: its search for the best modes and mask is too slow for six frames a second. */
export function drawFrame(text: string): Drawing {
  // Any mask suits random ids, and a frame that scans badly under one comes again under another.
  const maskPattern = Math.floor(Math.random() * MASKS) as QRCodeMaskPattern;
  const { size, data } = create([{ data: text, mode: 'alphanumeric' }], {
    errorCorrectionLevel: 'L',
    maskPattern,
  }).modules;
  let path = '';
  for (let y = 0; y < size; y++) {
    for (let x = 0; x < size; x++) {
      const start = x;
      while (x < size && data[y * size + x]) x++;
      if (x > start) path += `M${start} ${y + 0.5}H${x}`;
    }
  }
  return { path, modules: size };
}
