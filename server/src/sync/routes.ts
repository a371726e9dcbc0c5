import { isDeepStrictEqual } from 'node:util';
import { contractTerm, report } from '@companion/core/api/reports';
import { defenderIdPart, documentPart, syncReply, syncRequest } from '@companion/core/api/sync';
import type { Language } from '@companion/core/people/language';
import { digestOf } from '@companion/core/sync/digest';
import { kyivDate } from '@companion/core/time/kyiv';
import { readNewSignIns } from '../auth/history';
import { readProfile } from '../auth/profile';
import { renewSignIn } from '../auth/sessions';
import type { Tokens } from '../auth/tokens';
import { createCredentialSigner } from '../documents/credentials';
import { createHolderReader } from '../documents/holder';
import type { Api, Caller } from '../platform/api';
import type { Services } from '../platform/services';
import { allOwnReports } from '../reports/reading';
import { listOfferedTerms } from '../reports/terms';

export function syncRoutes(api: Api, services: Services, tokens: Tokens): void {
  const { db, clock } = services;
  const readHolder = createHolderReader(services);
  const signFor = createCredentialSigner(services);

  async function readCards({ userId }: Caller, language: Language) {
    const { document, defenderId, photoCode, photoUrl, revision } = await readHolder(
      userId,
      language,
    );
    const cards = {
      document: document && documentPart.parse(document),
      defenderId: defenderId && defenderIdPart.parse(defenderId),
      face: photoCode === null ? null : { photoCode },
    };
    return { cards, photoUrl, revision };
  }

  /** Starts again if the record changes meanwhile, so that a card and its pass always agree. */
  async function renewDocuments(caller: Caller, language: Language) {
    for (let before = await readCards(caller, language); ;) {
      const [document, defenderId] = await Promise.all([
        signFor(caller, 'document'),
        signFor(caller, 'defenderId'),
      ]);
      const after = await readCards(caller, language);
      if (before.revision === after.revision && isDeepStrictEqual(before.cards, after.cards)) {
        return { ...after, passes: { document, defenderId } };
      }
      before = after;
    }
  }

  api.post(
    '/sync',
    {
      config: { access: 'public', rateLimit: { hook: 'preValidation' } },
      schema: {
        tags: ['Account'],
        summary: 'Renew the tokens and both passes, and get whatever else has changed',
        description:
          'Goes by the refresh token alone, and may be repeated if the reply is lost. ' +
          'A part whose digest is in `known` comes back as that digest.',
        body: syncRequest,
        response: { 200: syncReply },
      },
    },
    async ({ body, language }) => {
      const { caller, tokens: fresh } = await renewSignIn(services, tokens, body.refreshToken);
      const now = clock.now();
      const [{ passes, cards, photoUrl }, profile, reports, terms, signIns] = await Promise.all([
        renewDocuments(caller, language),
        readProfile(db, caller),
        allOwnReports(db, caller.userId),
        listOfferedTerms(db, kyivDate(now)),
        readNewSignIns(db, caller, body.seenSignIn),
      ]);

      const known = new Set(body.known);
      function unlessKnown<Part extends object>(part: Part): Part | string {
        const digest = digestOf(part);
        return known.has(digest) ? digest : part;
      }
      const face = cards.face && unlessKnown(cards.face);
      return {
        passes,
        tokens: fresh,
        syncedAt: now.toISOString(),
        profile: unlessKnown(profile),
        document: cards.document && unlessKnown(cards.document),
        defenderId: cards.defenderId && unlessKnown(cards.defenderId),
        face,
        photoUrl: typeof face !== 'string' || body.lacksPhoto ? photoUrl : null,
        // Parsed first, since the phone digests a part as its schema sends it.
        reports: reports.map((each) => unlessKnown(report.parse(each))),
        terms: terms.map((each) => unlessKnown(contractTerm.parse(each))),
        signIns,
      };
    },
  );
}
