import type { Translation } from '../translation';
import type uk from '../uk/pulse';

export default {} satisfies Translation<typeof uk>;
