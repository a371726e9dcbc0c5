import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { fixedColors, radius } from '@/constants/theme';
import { QUIET_MODULES } from '@/lib/services/documents/passCode';

const BITS_PER_CHARACTER = 5.5;
/** The most that each level of error correction leaves of a symbol for data. */
const DATA_SHARE = { L: 0.75, M: 0.58 };

interface QrSquareProps {
  value: string;
  correction: keyof typeof DATA_SHARE;
  /** With the margin. */
  size: number;
  label: string;
  testID: string;
}

/** Black on white with its quiet zone, whatever the theme. */
export const QrSquare = memo(function QrSquare({
  value,
  correction,
  size,
  label,
  testID,
}: QrSquareProps): ReactElement {
  // The library does not say how many modules it draws; counting too few only widens the margin.
  const modules = Math.max(
    21,
    Math.sqrt((value.length * BITS_PER_CHARACTER) / DATA_SHARE[correction]),
  );
  const margin = Math.ceil((size * QUIET_MODULES) / (modules + 2 * QUIET_MODULES));
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      testID={testID}
      style={[styles.paper, { padding: margin }]}
    >
      <QRCode
        value={value}
        ecl={correction}
        size={size - 2 * margin}
        color={fixedColors.black}
        backgroundColor={fixedColors.white}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  paper: { borderRadius: radius.control, backgroundColor: fixedColors.white },
});
