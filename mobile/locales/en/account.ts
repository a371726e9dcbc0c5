import type { Translation } from '../translation';
import type uk from '../uk/account';

export default {} satisfies Translation<typeof uk>;
