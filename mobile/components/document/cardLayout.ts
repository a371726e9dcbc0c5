import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '@/constants/theme';

export const MAX_PAGE_WIDTH = 420;
/** Past this, larger text would push the code off the screen. The back of the card has no limit. */
export const MAX_FRONT_FONT_SCALE = 1.3;

const SHORT_SCREEN = 700;
const BORDER = 1;
/** The header and the longest name with its rank, at normal text size. */
const TEXT_HEIGHT = 160;
/** That text, the photo code's button, the tab bar and the gaps between them. */
const HEIGHT_BESIDE_CODE = 358;
/** A line of time left or of warning, with its gap. */
const LINE_HEIGHT = 28;
const SMALLEST_CODE = 214;

interface CardLayout {
  /** On a short screen the front keeps only what a checkpoint needs. */
  compact: boolean;
  padding: number;
  codeSize: number;
}

/** Worked out from the window, not measured, so that the code is drawn once and in the first frame. */
export function useCardLayout(lines = 1): CardLayout {
  const { width, height: windowHeight, fontScale } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const height = windowHeight - top - bottom;
  const compact = height < SHORT_SCREEN;
  const padding = compact ? space.md : space.lg;
  const fullWidth = Math.min(width, MAX_PAGE_WIDTH) - 2 * (space.lg + padding + BORDER);
  // The code gives way to a short screen and to larger text, and so stays whole.
  const growth = Math.max(0, Math.min(fontScale, MAX_FRONT_FONT_SCALE) - 1);
  const linesHeight = lines * LINE_HEIGHT * (1 + growth);
  const room = Math.round(height - HEIGHT_BESIDE_CODE - linesHeight - growth * TEXT_HEIGHT);
  const codeSize = Math.min(fullWidth, Math.max(room, SMALLEST_CODE));
  return { compact, padding, codeSize };
}
