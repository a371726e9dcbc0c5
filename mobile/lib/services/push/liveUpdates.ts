import { noteFailure } from '@/lib/device/failures';
import { applyToQueue, refreshQueue } from '@/lib/services/reports/queueCache';
import { syncAccount } from '@/lib/services/sync';
import { pushGateway } from './gateway';

/** Keeps the member's documents and reports, and a reviewer's queue, live. Returns the way to stop. */
export function followServer(userId: string): () => void {
  return pushGateway.onMessage((message) => {
    if (message.kind === 'report' && message.change.authorId !== userId) {
      return applyToQueue(message.change);
    }
    syncAccount().catch(noteFailure);
    if (message.kind === 'connected') refreshQueue();
  });
}
