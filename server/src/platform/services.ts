import type { Clock } from './clock';
import type { Connection, Database, LaneName } from './database';
import type { Events } from './events';
import type { Mailer } from './mail';
import type { Secrets } from './secrets';
import type { Settings } from './settings';

/** All that a feature may use of the world outside it. */
export interface Services {
  /** In a route, this is the lane that `app.ts` has given the feature. */
  db: Database;
  lanes: Connection['lanes'];
  clock: Clock;
  mailer: Mailer;
  events: Events;
  settings: Settings;
  secrets: Secrets;
}

export function onLane(services: Services, lane: LaneName): Services {
  return { ...services, db: services.lanes[lane] };
}
