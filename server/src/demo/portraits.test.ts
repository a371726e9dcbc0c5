import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { drawPortrait } from './portraits';

describe('drawPortrait', () => {
  it('draws the same 3:4 picture for the same seed', async () => {
    const portrait = await drawPortrait('00100001', { feminine: false });

    expect(await sharp(portrait).metadata()).toMatchObject({ width: 480, height: 640 });
    expect(portrait.equals(await drawPortrait('00100001', { feminine: false }))).toBe(true);
  });

  it('draws different people for neighbouring seeds', async () => {
    const seeds = Array.from({ length: 8 }, (_, index) => `0010000${index + 1}`);
    const portraits = await Promise.all(
      seeds.map((seed) => drawPortrait(seed, { feminine: false })),
    );

    expect(new Set(portraits.map((png) => png.toString('base64'))).size).toBe(seeds.length);
  });
});
