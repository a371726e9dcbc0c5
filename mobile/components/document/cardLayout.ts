import { useWindowDimensions } from 'react-native';
import { space } from '@/constants/theme';

export const MAX_PAGE_WIDTH = 420;
/** Past this, larger text would push the code off the screen. The back of the card has no limit. */
export const MAX_FRONT_FONT_SCALE = 1.3;

const SHORT_SCREEN = 700;
const BORDER = 1;

interface CardLayout {
  /** On a short screen the front keeps only what a checkpoint needs. */
  compact: boolean;
  padding: number;
  codeSize: number;
}

/** Worked out from the window, not measured, so that the code is drawn once and in the first frame. */
export function useCardLayout(): CardLayout {
  const { width, height } = useWindowDimensions();
  const compact = height < SHORT_SCREEN;
  const padding = compact ? space.md : space.lg;
  const codeSize = Math.min(width, MAX_PAGE_WIDTH) - 2 * (space.lg + padding + BORDER);
  return { compact, padding, codeSize };
}
