import type { Translation } from '../translation';
import type uk from '../uk/console';

export default {} satisfies Translation<typeof uk>;
