import type { Report } from '@companion/core/api/reports';
import { notices } from '@/lib/device/notices/notices';
import { usePreferences } from '@/lib/stores/preferences';
import { storedSeenEvents } from '@/lib/stores/seenReportEvents';
import type { Vault } from '@/lib/stores/storage/vault';

type SeenEvents = Record<string, number>;

function unseenEvents(report: Report, seen: SeenEvents): Report['events'] {
  return report.events.slice(seen[report.id] ?? 0);
}

function lastReviewerMove(report: Report, seen: SeenEvents): Report['events'] {
  return unseenEvents(report, seen)
    .filter(({ actorId }) => actorId && actorId !== report.userId)
    .slice(-1);
}

/**
 * Shows a notice for each report that a reviewer has moved since this device last looked. The
 * stream, polling and the background sync all end here, so each change is announced once.
 */
export async function announceChanges(vault: Vault, reports: Report[]): Promise<void> {
  const known = await vault.read(storedSeenEvents);
  if (known && reports.every((report) => unseenEvents(report, known).length === 0)) return;

  let moves: Report['events'] = [];
  await vault.update(storedSeenEvents, (seen) => {
    // What happened before this sign-in is no news.
    moves = seen ? reports.flatMap((report) => lastReviewerMove(report, seen)) : [];
    const counts = reports.map(({ id, events }) => [id, Math.max(events.length, seen?.[id] ?? 0)]);
    return { ...seen, ...Object.fromEntries(counts) };
  });
  if (!usePreferences.getState().notifications) return;
  await Promise.all(moves.map(({ reportId, at }) => notices.show(reportId, at)));
}
