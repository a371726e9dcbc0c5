import { useWindowDimensions, type ScaledSize } from 'react-native';
import { space } from '@/constants/theme';

export const MAX_PAGE_WIDTH = 420;
/** Past this, larger text would push the code off the screen. The back of the card has no limit. */
export const MAX_FRONT_FONT_SCALE = 1.3;

const SHORT_SCREEN = 700;
const BORDER = 1;
/** The header and the longest name with its rank, at normal text size. */
const TEXT_HEIGHT = 160;

interface CardLayout {
  /** On a short screen the front keeps only what a checkpoint needs. */
  compact: boolean;
  padding: number;
  codeSize: number;
}

/** Worked out from the window, not measured, so that the code is drawn once and in the first frame. */
export function useCardLayout(): CardLayout {
  return cardLayoutFor(useWindowDimensions());
}

export function cardLayoutFor({ width, height, fontScale }: Omit<ScaledSize, 'scale'>): CardLayout {
  const compact = height < SHORT_SCREEN;
  const padding = compact ? space.md : space.lg;
  const fullWidth = Math.min(width, MAX_PAGE_WIDTH) - 2 * (space.lg + padding + BORDER);
  // On a short screen the code gives up the height that larger text takes, and so stays whole.
  const growth = Math.max(0, Math.min(fontScale, MAX_FRONT_FONT_SCALE) - 1);
  const codeSize = fullWidth - (compact ? Math.round(growth * TEXT_HEIGHT) : 0);
  return { compact, padding, codeSize };
}
