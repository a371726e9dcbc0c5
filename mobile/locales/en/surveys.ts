import type { Translation } from '../translation';
import type uk from '../uk/surveys';

export default {} satisfies Translation<typeof uk>;
