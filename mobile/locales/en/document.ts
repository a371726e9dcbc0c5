import type { Translation } from '../translation';
import type uk from '../uk/document';

export default {} satisfies Translation<typeof uk>;
