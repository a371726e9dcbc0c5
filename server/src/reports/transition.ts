import type { TransitionRequest } from '@companion/core/api/reports';
import { canMove, moverInto, needsComment } from '@companion/core/reports/transitions';
import { partyTo } from './access';
import type { WriteServices } from './filing';
import { lockActor, lockReport } from './locks';
import { applyMove } from './move';
import { refuse } from './refuse';
import { fingerprintOf, wasApplied } from './retries';
import { acceptRevision, completed } from './submission';

/** Moves a report to another status, or does nothing if this very request has already done so. */
export async function transitionReport(
  { db, clock, settings }: WriteServices,
  userId: string,
  id: string,
  request: TransitionRequest,
): Promise<void> {
  const { to, version } = request;
  const comment = request.comment || undefined;
  const payload = (to === 'submitted' && request.payload) || undefined;
  if (needsComment(to) && !comment) throw refuse(400, 'commentRequired');
  const fingerprint = fingerprintOf(userId, { to, version, comment, payload });

  await db.transaction(async (tx) => {
    const actor = await lockActor(tx, userId);
    const report = await lockReport(tx, id);
    const party = partyTo(report, actor);
    if (party !== (moverInto(to) ?? party)) {
      throw refuse(403, party === 'author' ? 'ownReport' : 'authorOnly');
    }
    if (await wasApplied(tx, id, fingerprint)) return;

    const submission = to === 'submitted' && completed(report.type, payload ?? report.payload);
    if (version !== report.version) throw refuse(409, 'staleVersion');
    if (!canMove(report.status, to, party)) throw refuse(409, 'transitionNotAllowed');

    const at = clock.now();
    const revision = submission ? await acceptRevision(tx, actor, submission, at) : undefined;
    await applyMove(tx, settings, report, { to, actor, at, fingerprint, comment, revision });
  });
}
