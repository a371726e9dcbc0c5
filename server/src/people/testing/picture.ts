import sharp from 'sharp';

export function picture(background: string): Promise<Buffer> {
  return sharp({ create: { width: 90, height: 120, channels: 3, background } })
    .png()
    .toBuffer();
}
