import { takingTurns } from '@/lib/utils/takingTurns';

/** To be deleted with its last caller. */
export const tabs = { exclusively: takingTurns().take };
