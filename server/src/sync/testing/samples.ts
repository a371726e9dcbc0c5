import { newPerson } from '../../auth/testing/samples';
import type { FeatureSamples } from '../../platform/testing/sample';

export const syncSamples: FeatureSamples = (server) => ({
  'POST /sync': [
    async () => {
      const { refreshToken } = (await server.signIn((await newPerson(server)).email)).tokens;
      return { body: { refreshToken, known: ['AAAAAAAAAAAA'], lacksPhoto: true, seenSignIn: 1 } };
    },
  ],
});
