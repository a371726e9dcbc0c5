import { saveSample } from '../../editing/testing/samples';
import type { FeatureSamples } from '../../platform/testing/sample';

export const benefitsSamples: FeatureSamples = (_server, { editor }) => ({
  'POST /offers/{id}/use': [
    async () => ({ params: { id: (await saveSample(editor, 'offers')).id } }),
  ],
});
