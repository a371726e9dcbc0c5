import type { PersonChange } from '@companion/core/api/people';
import type { FeatureSamples, Sample } from '../../platform/testing/sample';
import type { Member } from '../../testing/client';
import { picture } from './picture';

export const peopleSamples: FeatureSamples = (server) => {
  let secondReviewer: Promise<Member> | undefined;
  const person = async () => ({ id: (await server.recordOf('id-only@example.org')).id });
  const request = (change: PersonChange) => ({ id: crypto.randomUUID(), reason: 'Наказ', change });
  const changing = (change: PersonChange) => async (): Promise<Sample> => ({
    params: await person(),
    body: request(change),
  });

  async function proposal() {
    secondReviewer ??= server.signIn('reviewer2@example.org');
    const body = request({ position: crypto.randomUUID() });
    await (await secondReviewer).post(`/people/${(await person()).id}/changes`, body);
    return { id: body.id };
  }

  return {
    'GET /people': [async () => ({ query: { q: 'ko', filter: 'neverSignedIn' } })],
    'GET /people/{id}': [async () => ({ params: await person() })],
    'POST /people/{id}/photos': [
      async () => ({ params: await person(), body: await picture('grey') }),
    ],
    'POST /people/{id}/changes': [
      changing({ signOut: true }),
      changing({ email: 'new@example.org' }),
      changing({ lastName: 'Новак', firstName: 'Ївга', patronymic: 'Іванівна' }),
      changing({ rankId: 5 }),
      changing({ position: 'Водійка' }),
      changing({ contractEnd: '2031-01-31' }),
    ],
    'POST /people/changes/{id}/confirm': [async () => ({ params: await proposal(), body: {} })],
    'POST /people/changes/{id}/decline': [
      async () => ({ params: await proposal(), body: { reason: 'Наказу немає' } }),
    ],
  };
};
