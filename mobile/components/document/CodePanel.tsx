import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { fixedColors, radius, space } from '@/constants/theme';
import { useCheckpointDisplay } from '@/lib/hooks/documents/useCheckpointDisplay';
import { usePassCode } from '@/lib/hooks/documents/usePassCode';
import { useClock } from '@/lib/hooks/useClock';
import { PASS_CORRECTION } from '@/lib/services/documents/passCode';
import { CardText } from './CardText';
import { Countdown } from './Countdown';
import { QrSquare } from './QrSquare';

interface CodePanelProps {
  credential: string;
  photoCode: string | null;
  size: number;
  onShow: boolean;
  onPress: () => void;
}

/** The rotating code, or in its place the photo code that a verifier with no network asks for. */
export function CodePanel({
  credential,
  photoCode,
  size,
  onShow,
  onPress,
}: CodePanelProps): ReactElement {
  const { t } = useTranslation('document');
  const { time } = useClock(onShow);
  const passCode = usePassCode(credential, time);
  const [wantsPhoto, setWantsPhoto] = useState(false);
  const showsPhoto = wantsPhoto && photoCode !== null;
  useCheckpointDisplay(onShow);
  // The next checkpoint starts with the document's code again.
  useEffect(() => () => setWantsPhoto(false), [onShow]);

  return (
    <>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onPress}
        style={[styles.paper, { width: size, height: size }]}
      >
        {showsPhoto && (
          <QrSquare
            testID="photo-code"
            value={photoCode}
            correction="L"
            size={size}
            label={t('photoCode')}
          />
        )}
        {!showsPhoto && passCode && (
          <QrSquare
            testID="pass-code"
            value={passCode}
            correction={PASS_CORRECTION}
            size={size}
            label={t('passCode')}
          />
        )}
      </Pressable>
      <View style={styles.footer}>
        {showsPhoto ? (
          <CardText variant="caption" muted style={styles.note}>
            {t('photoCodeHint')}
          </CardText>
        ) : (
          <Countdown secondsLeft={60 - time.getUTCSeconds()} />
        )}
        {photoCode !== null && (
          <Button
            testID={showsPhoto ? 'show-pass-code' : 'show-photo-code'}
            variant={showsPhoto ? 'solidOnBlack' : 'outlineOnBlack'}
            icon={showsPhoto ? 'qr-code-2' : 'portrait'}
            label={t(showsPhoto ? 'showPassCode' : 'photoCode')}
            onPress={() => setWantsPhoto(!showsPhoto)}
            style={styles.switch}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  paper: { alignSelf: 'center', borderRadius: radius.control, backgroundColor: fixedColors.white },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  note: { flexGrow: 1, flexBasis: 100 },
  switch: { maxWidth: '100%', paddingHorizontal: space.md },
});
