import type { ReactElement } from 'react';
import { View } from 'react-native';
import { fixedColors, radius } from '@/constants/theme';
import { makeStyles } from '@/lib/hooks/useTheme';

interface ProgressBarProps {
  label: string;
  done: number;
  total: number;
  /** For the scanner, which is black in both themes. */
  onBlack?: boolean;
}

export function ProgressBar({ label, done, total, onBlack }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percent = total > 0 ? Math.min(100, (done / total) * 100) : 0;
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={done}
      style={[styles.track, onBlack && styles.trackOnBlack]}
    >
      <View style={[styles.fill, onBlack && styles.fillOnBlack, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: palette.borderLight,
  },
  fill: { height: '100%', backgroundColor: palette.primary },
  trackOnBlack: { backgroundColor: fixedColors.borderOnBlack },
  fillOnBlack: { backgroundColor: fixedColors.white },
}));
