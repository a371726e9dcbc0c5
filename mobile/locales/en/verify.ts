import type { Translation } from '../translation';
import type uk from '../uk/verify';

export default {} satisfies Translation<typeof uk>;
