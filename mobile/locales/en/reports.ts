import type { Translation } from '../translation';
import type uk from '../uk/reports';

export default {} satisfies Translation<typeof uk>;
