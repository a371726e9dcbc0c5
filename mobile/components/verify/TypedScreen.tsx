import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { ClockWarning } from '@/components/clock/ClockWarning';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Input } from '@/components/ui/Input';
import { fixedColors, space } from '@/constants/theme';
import { takeTyped } from '@/lib/services/checkpoint/checkpoint';
import { useCheckpoint } from '@/lib/stores/checkpoint';
import { NightFrame } from './NightFrame';
import { NightText } from './NightText';
import { NoticeBanner } from './NoticeBanner';
import { Readiness } from './Readiness';
import { Result } from './Result';

/** Empties itself and keeps the focus, so that a hand scanner reads a whole queue with no touch. */
function CodeField(): ReactElement {
  const { t } = useTranslation('verify');
  const [text, setText] = useState('');
  const field = useRef<TextInput>(null);

  function submit(code: string) {
    setText('');
    void takeTyped(code);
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
          onPress={() => {
            submit(text);
            field.current?.focus();
          }}
        />
      </View>
    </>
  );
}

export function TypedScreen({ onScan }: { onScan: () => void }): ReactElement {
  const { t } = useTranslation('verify');
  const check = useCheckpoint((checkpoint) => checkpoint.check);
  const cameraButton = (
    <IconButton
      icon="photo-camera"
      label={t('typed.useCamera')}
      color={fixedColors.white}
      onPress={onScan}
    />
  );

  return (
    <NightFrame
      action={cameraButton}
      footer={<CodeField />}
      bodyKey={`${check?.verdict} ${check?.reason}`}
    >
      {check ? (
        <Result check={check} />
      ) : (
        <>
          <ClockWarning />
          <NoticeBanner />
          <View style={styles.centre}>
            <Icon name="keyboard" size={56} color={fixedColors.mutedOnBlack} />
            <NightText centered>{t('typed.help')}</NightText>
          </View>
          <Readiness />
        </>
      )}
    </NightFrame>
  );
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.md },
  row: { flexDirection: 'row', gap: space.sm },
  input: {
    flex: 1,
    minWidth: 0,
    color: fixedColors.white,
    borderColor: fixedColors.mutedOnBlack,
    backgroundColor: fixedColors.black,
  },
});
