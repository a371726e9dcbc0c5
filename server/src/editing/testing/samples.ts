import { EDITOR_RESOURCES, type EditorResource } from '@companion/core/api/editing';
import type { FeatureSamples, Samples } from '../../platform/testing/sample';
import type { Member } from '../../testing/client';
import { EDITOR_INPUTS } from './inputs';

const inputFor = (name: EditorResource) => ({
  ...EDITOR_INPUTS[name],
  ...(name === 'statistics' && { category: crypto.randomUUID() }),
});

export const saveSample = async (editor: Member, name: EditorResource) =>
  (await editor.post(`/editor/${name}`, inputFor(name))).body;

export const editingSamples: FeatureSamples = (_server, { editor }) => {
  const samples: Samples = {};
  for (const name of EDITOR_RESOURCES) {
    samples[`POST /editor/${name}`] = [async () => ({ body: inputFor(name) })];
    samples[`PUT /editor/${name}/{id}`] = [
      async () => {
        const { id, ...body } = await saveSample(editor, name);
        return { params: { id }, body };
      },
    ];
  }
  return samples;
};
