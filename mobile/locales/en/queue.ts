import type { Translation } from '../translation';
import type uk from '../uk/queue';

export default {} satisfies Translation<typeof uk>;
