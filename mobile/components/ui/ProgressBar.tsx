import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius } from '@/constants/theme';
import { makeStyles } from '@/lib/hooks/useTheme';

export function ProgressBar({
  label,
  done,
  total,
}: {
  label: string;
  done: number;
  total: number;
}): ReactElement {
  const styles = useStyles();
  const percent = total > 0 ? Math.min(100, (done / total) * 100) : 0;
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={done}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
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
}));
