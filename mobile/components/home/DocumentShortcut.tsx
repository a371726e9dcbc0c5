import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { fixedColors, radius, space } from '@/constants/theme';
import { useUser } from '@/lib/stores/session';
import { PassWarning } from './PassWarning';

export function DocumentShortcut(): ReactElement {
  const { t } = useTranslation('home');
  const { fullName } = useUser();
  return (
    <Card role="link" onPress={() => router.navigate('/document')} style={styles.card}>
      <View style={styles.row}>
        <View style={styles.tile}>
          <Icon name="qr-code-2" size={36} color={fixedColors.black} />
        </View>
        <View style={styles.words}>
          <Text variant="heading" style={styles.title}>
            {t('showDocument')}
          </Text>
          <Text variant="caption" style={styles.name}>
            {fullName}
          </Text>
        </View>
        <Icon name="chevron-right" color={fixedColors.white} />
      </View>
      <PassWarning />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  card: { backgroundColor: fixedColors.black, borderColor: fixedColors.borderOnBlack },
  tile: { padding: space.sm, borderRadius: radius.control, backgroundColor: fixedColors.white },
  words: { flex: 1, gap: 2 },
  title: { color: fixedColors.white },
  name: { color: fixedColors.mutedOnBlack },
});
