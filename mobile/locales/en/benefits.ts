import type { Translation } from '../translation';
import type uk from '../uk/benefits';

export default {} satisfies Translation<typeof uk>;
