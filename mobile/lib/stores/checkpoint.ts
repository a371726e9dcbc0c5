import { NEW_CHECKPOINT, type Checkpoint } from '@companion/core/checkpoint/state';
import { create } from 'zustand';

/** Never stored: a captured phone must hold no history of scans. */
export const useCheckpoint = create<Checkpoint>(() => NEW_CHECKPOINT);
