import { EventEmitter } from 'node:events';
import type { LaneName } from './database';

/** What the database and the mailer tell whoever watches: the server's metrics and log. */
export const telemetry = new EventEmitter<{
  poolWait: [lane: LaneName, seconds: number];
  /** `late`: the sender has already been told that the letter is on its way. */
  mailFailure: [error: unknown, late: boolean];
}>();
