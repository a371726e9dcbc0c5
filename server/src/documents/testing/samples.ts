import type { FeatureSamples } from '../../platform/testing/sample';

export const documentsSamples: FeatureSamples = (server, { member }) => ({
  'GET /qr-token': [async () => ({ query: { kind: 'document' } })],
  'POST /demo/samples': [async () => ({ body: { sample: 'live' } })],
  'POST /qr-verify': [
    async () => ({ body: { code: await (await member.fetchPass())(server.clock.now()) } }),
  ],
});
