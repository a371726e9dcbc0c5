import type { SampleName } from '@companion/core/api/checkpoint';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { errorMessage } from '@/lib/api/errors';
import { useIsDemo } from '@/lib/hooks/account/useDemo';
import { useSampleCheck } from '@/lib/hooks/verify/useSampleCheck';

const SAMPLES: SampleName[] = ['live', 'screenshot', 'withdrawn', 'changed'];

function SampleDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['verify', 'common']);
  const { check, fetching, error } = useSampleCheck(onClose);
  return (
    <Dialog title={t('samples.title')} onDismiss={onClose}>
      <Text>{t('samples.about')}</Text>
      {error ? <Banner variant="danger" message={errorMessage(error)} /> : null}
      {SAMPLES.map((sample) => (
        <Button
          key={sample}
          variant="outline"
          label={t(`samples.${sample}`)}
          busy={fetching === sample}
          onPress={() => check(sample)}
        />
      ))}
      <Button variant="plain" label={t('common:cancel')} onPress={onClose} />
    </Dialog>
  );
}

/** Its children, and beside them, in the demo only, the way to the sample codes. */
export function WithSamples({ children }: { children?: ReactNode }): ReactElement {
  const { t } = useTranslation('verify');
  const [isOpen, setIsOpen] = useState(false);
  const isDemo = useIsDemo();
  return (
    <View style={styles.row}>
      {children ? <View style={styles.share}>{children}</View> : null}
      {isDemo && (
        <View style={styles.share}>
          <Button
            variant="outlineOnBlack"
            icon="science"
            label={t('samples.open')}
            onPress={() => setIsOpen(true)}
          />
        </View>
      )}
      {isOpen && <SampleDialog onClose={() => setIsOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  share: { flexGrow: 1 },
});
