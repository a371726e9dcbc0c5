import type { FeatureSamples } from '../../platform/testing/sample';

export const peopleSamples: FeatureSamples = () => ({});
