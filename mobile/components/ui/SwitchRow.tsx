import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius } from '@/constants/theme';
import { makeStyles } from '@/lib/hooks/useTheme';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'disabled'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, which makes one large target with one label. */
export function SwitchRow({ value, onChange, ...row }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <ListRow
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  );
}

const useStyles = makeStyles((palette) => ({
  track: { width: 48, padding: 3, borderRadius: radius.pill, backgroundColor: palette.muted },
  trackOn: { alignItems: 'flex-end', backgroundColor: palette.primary },
  thumb: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: palette.onPrimary },
}));
