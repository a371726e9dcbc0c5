import type { Clock } from './clock';
import type { Database } from './database';
import type { Events } from './events';
import type { Mailer } from './mail';
import type { Secrets } from './secrets';
import type { Settings } from './settings';

/** All that a feature may use of the world outside it. */
export interface Services {
  db: Database;
  clock: Clock;
  mailer: Mailer;
  events: Events;
  settings: Settings;
  secrets: Secrets;
}
