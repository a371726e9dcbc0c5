import type { Translation } from '../translation';
import type uk from '../uk/shell';

export default {} satisfies Translation<typeof uk>;
