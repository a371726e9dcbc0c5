import { saveSample } from '../../editing/testing/samples';
import type { FeatureSamples } from '../../platform/testing/sample';

export const trainingSamples: FeatureSamples = (_server, { editor }) => ({
  'POST /courses/{id}/lessons/{lessonId}/complete': [
    async () => {
      const { id, lessons } = await saveSample(editor, 'courses');
      return { params: { id, lessonId: lessons[0].id } };
    },
  ],
  'POST /tests/{id}/submit': [
    async () => {
      const { id, questions } = await saveSample(editor, 'courses');
      return { params: { id }, body: { answers: { [questions[0].id]: [1] } } };
    },
  ],
});
