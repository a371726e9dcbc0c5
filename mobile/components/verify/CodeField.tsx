import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Input } from '@/components/ui/Input';
import { fixedColors, space } from '@/constants/theme';
import { watchTyping } from '@/lib/device/typing';
import { useTap } from '@/lib/hooks/verify/useCheck';
import { takeTyped } from '@/lib/services/checkpoint/checkpoint';
import { useCheckpoint } from '@/lib/stores/checkpoint';
import { useHandOver } from '@/lib/stores/trust';
import { NightText } from './NightText';

/** Empties itself and keeps the focus, so that a hand scanner reads a whole queue with no touch. */
export function CodeField(): ReactElement {
  const { t } = useTranslation('verify');
  const [text, setText] = useState('');
  const field = useRef<TextInput>(null);
  const hasCheck = useCheckpoint(({ check }) => check !== null);
  const corrections = useCheckpoint((checkpoint) => checkpoint.corrections);
  const isCovered = useHandOver(({ sharing }) => sharing);
  const scanNext = useTap('scanNext');

  // A button that was pressed has the focus, and would take the next scan's Enter.
  useEffect(() => {
    if (!isCovered) field.current?.focus();
  }, [hasCheck, corrections, isCovered]);
  // A scan that went elsewhere would leave the last person's verdict standing against the next.
  useEffect(() => watchTyping(() => field.current?.focus()), []);

  function submit(code: string) {
    setText('');
    takeTyped(code);
    field.current?.focus();
  }

  return (
    <>
      <NightText variant="label">{t('typed.label')}</NightText>
      <View style={styles.row}>
        <Input
          ref={field}
          testID="typed-code"
          aria-label={t('typed.label')}
          value={text}
          onChangeText={setText}
          // The event's text, since a scanner types faster than React renders.
          onSubmitEditing={({ nativeEvent }) => submit(nativeEvent.text)}
          blurOnSubmit={false}
          autoFocus
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          smartInsertDelete={false}
          // On iOS any other keyboard turns a code's "--" into a dash.
          keyboardType="ascii-capable"
          keyboardAppearance="dark"
          enterKeyHint="go"
          style={styles.input}
        />
        <Button
          variant="solidOnBlack"
          label={t('typed.submit')}
          disabled={!text.trim()}
          onPress={() => submit(text)}
        />
        <IconButton
          {...(hasCheck ? scanNext : { disabled: true })}
          icon="skip-next"
          label={t('scanNext')}
          color={fixedColors.white}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  input: {
    flex: 1,
    minWidth: 0,
    color: fixedColors.white,
    borderColor: fixedColors.mutedOnBlack,
    backgroundColor: fixedColors.black,
  },
});
