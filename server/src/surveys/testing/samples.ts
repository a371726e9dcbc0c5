import { saveSample } from '../../editing/testing/samples';
import type { FeatureSamples } from '../../platform/testing/sample';
import { submissionFor } from './crowd';

export const surveysSamples: FeatureSamples = (_server, { editor }) => ({
  'POST /surveys/{id}/answers': [
    async () => {
      const survey = await saveSample(editor, 'surveys');
      return { params: { id: survey.id }, body: submissionFor(survey, 'Текст') };
    },
  ],
  'GET /surveys/{id}/comments': [
    async () => {
      const { items } = (await editor.get('/surveys?status=closed')).body;
      return { params: { id: items.find((one: { hasResults: boolean }) => one.hasResults).id } };
    },
  ],
});
