// Redraws every icon from assets/mark.svg.
import path from 'node:path';
import sharp from 'sharp';
import { appRoot } from './expo.mjs';

const MARK_SIZE = 1024;

/** `margin` is how much of the drawing's empty edge to cut; launchers that mask an icon need it all. */
const ICONS = [
  { file: 'assets/mark.png', size: 1024, margin: 0, transparent: true },
  { file: 'assets/notification.png', size: 96, margin: 230, transparent: true },
  { file: 'assets/icon.png', size: 1024, margin: 100 },
  { file: 'public/icon-192.png', size: 192, margin: 100 },
  { file: 'public/icon-512.png', size: 512, margin: 40 },
];

for (const { file, size, margin, transparent } of ICONS) {
  const side = MARK_SIZE - 2 * margin;
  await sharp(path.join(appRoot, 'assets/mark.svg'))
    .extract({ left: margin, top: margin, width: side, height: side })
    .resize(size)
    .flatten(!transparent)
    .png({ compressionLevel: 9 })
    .toFile(path.join(appRoot, file));
}
