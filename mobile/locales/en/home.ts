import type { Translation } from '../translation';
import type uk from '../uk/home';

export default {} satisfies Translation<typeof uk>;
