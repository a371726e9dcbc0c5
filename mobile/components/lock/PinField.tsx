import { PIN_DIGITS } from '@companion/core/account/lock';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Input } from '@/components/ui/Input';
import { Text } from '@/components/ui/Text';
import { radius, size, space } from '@/constants/theme';
import { makeStyles } from '@/lib/hooks/useTheme';

const PLACES = [...Array(PIN_DIGITS).keys()];

interface PinFieldProps {
  label: string;
  error?: string;
  autoFocus?: boolean;
  /** Called at the last digit. The field is then empty again. */
  onTyped: (pin: string) => void;
}

export function PinField({ label, error, autoFocus = true, onTyped }: PinFieldProps): ReactElement {
  const styles = useStyles();
  const [digits, setDigits] = useState('');
  // Under the verifier, it would take the keys of a hand scanner.
  const inFront = useIsFocused();

  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);

  const take = (text: string) => {
    // Any other key starts afresh. Sifted for its digits, one scanned code would use up every try.
    const typed = /^\d*$/.test(text) ? text : '';
    setDigits(typed.length < PIN_DIGITS ? typed : '');
    if (typed.length === PIN_DIGITS) onTyped(typed);
  };

  return (
    <View style={styles.field}>
      <Text aria-live="polite" variant="heading" centered>
        {label}
      </Text>
      <View style={styles.box}>
        {inFront && (
          <Input
            testID="pin"
            aria-label={label}
            invalid={!!error}
            value={digits}
            onChangeText={take}
            autoFocus={autoFocus}
            inputMode="numeric"
            secureTextEntry
            // So that no password manager offers to keep it, and then to type it for anyone.
            autoComplete="one-time-code"
            importantForAutofill="no"
            contextMenuHidden
            caretHidden
            style={styles.box}
          />
        )}
        {/* Over the text, since a phone shows each secret digit for a moment. */}
        <View aria-hidden style={styles.dots}>
          {PLACES.map((place) => (
            <View key={place} style={[styles.dot, place < digits.length && styles.filled]} />
          ))}
        </View>
      </View>
      {error ? (
        <Text role="alert" variant="caption" tone="danger" centered>
          {error}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  field: { gap: space.sm },
  box: { height: size.header },
  dots: {
    ...StyleSheet.absoluteFillObject,
    pointerEvents: 'none',
    margin: space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    borderRadius: radius.control,
    backgroundColor: palette.card,
  },
  dot: {
    width: 16,
    height: 16,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: palette.muted,
  },
  filled: { borderColor: palette.primary, backgroundColor: palette.primary },
}));
