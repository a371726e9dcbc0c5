import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { toBuffer } from 'qrcode';
import sharp from 'sharp';

// What a browser gets from a camera when it asks for no size.
const WIDTH = 640;
const HEIGHT = 480;
const HEADER = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\n`);
const FRAME = Buffer.from('FRAME\n');
const NO_COLOUR = Buffer.alloc((WIDTH * HEIGHT) / 2, 128);
const SURROUND = 16;
// No hand is still. In one frozen frame, a dense code can fall on the pixels so that it never reads.
const MARGINS = [0, 9, 18, 27];

/** What a camera aimed at that code would frame: the code and some of the screen around it. */
export async function screenshotOf(
  page: Page,
  testId: 'pass-code' | 'photo-code',
): Promise<Buffer> {
  const code = page.getByTestId(testId).filter({ visible: true });
  await code.locator('svg').waitFor();
  await code.scrollIntoViewIfNeeded();
  const { x, y, width, height } = (await code.boundingBox())!;
  return page.screenshot({
    clip: {
      x: x - SURROUND,
      y: y - SURROUND,
      width: width + 2 * SURROUND,
      height: height + 2 * SURROUND,
    },
  });
}

/** A picture of QRs that hold those texts, side by side. */
export async function pictureOf(...texts: string[]): Promise<Buffer> {
  const codes = await Promise.all(
    texts.map((text) => toBuffer(text, { errorCorrectionLevel: 'L', scale: 6 })),
  );
  if (codes.length === 1) return codes[0]!;
  return sharp(codes, { join: { across: codes.length, background: 'white' } })
    .png()
    .toBuffer();
}

function frameOf(picture: Buffer, margin: number): Promise<Buffer> {
  return sharp(picture)
    .resize(WIDTH, HEIGHT - 2 * margin, { fit: 'contain' })
    .extend({ top: margin, bottom: margin })
    .removeAlpha()
    .greyscale()
    .raw()
    .toBuffer();
}

/** A looping video for Chromium's fake camera, which reads the file afresh for every frame. */
export class FakeCamera {
  private readonly folder = mkdtempSync(join(tmpdir(), 'camera-'));
  readonly file = join(this.folder, 'view.y4m');

  constructor() {
    writeFileSync(this.file, '');
    this.lookAway();
  }

  async aimAt(picture: Buffer): Promise<void> {
    this.write(await Promise.all(MARGINS.map((margin) => frameOf(picture, margin))));
  }

  lookAway(): void {
    this.write(MARGINS.map(() => Buffer.alloc(WIDTH * HEIGHT)));
  }

  remove(): void {
    rmSync(this.folder, { recursive: true });
  }

  private write(frames: Buffer[]): void {
    const video = [HEADER, ...frames.flatMap((brightness) => [FRAME, brightness, NO_COLOUR])];
    // In place, since Chromium holds the file open while the camera runs.
    writeFileSync(this.file, Buffer.concat(video), { flag: 'r+' });
  }
}
