import type { Translation } from '../translation';
import type uk from '../uk/training';

export default {} satisfies Translation<typeof uk>;
