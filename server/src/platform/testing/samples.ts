import sharp from 'sharp';
import type { FeatureSamples } from './sample';

export const mediaSamples: FeatureSamples = () => ({
  'POST /media': [
    async () => ({
      body: await sharp({ create: { width: 2, height: 2, channels: 3, background: 'grey' } })
        .png()
        .toBuffer(),
    }),
  ],
});
