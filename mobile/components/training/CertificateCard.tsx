import type { Certificate } from '@companion/core/api/training';
import { dottedDate, kyivDate } from '@companion/core/time/kyiv';
import { useMutation } from '@tanstack/react-query';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { fixedColors, space } from '@/constants/theme';
import { feedback } from '@/lib/services/feedback';
import { shareImageOf } from '@/lib/services/shareImage';

/** Black on white in either theme, since the shared picture is a copy of what is drawn here. */
export function CertificateCard({ certificate }: { certificate: Certificate }): ReactElement {
  const { t } = useTranslation(['training', 'common']);
  const sheet = useRef<View>(null);
  const sharing = useMutation({
    mutationFn: async () =>
      sheet.current && shareImageOf(sheet.current, `certificate-${certificate.number}`),
    onError: () => feedback.error(t('certificates.shareFailed')),
  });
  const inBrowser = Platform.OS === 'web';

  return (
    <View style={styles.card}>
      <View ref={sheet} collapsable={false} style={styles.sheet}>
        <View style={styles.frame}>
          <Icon name="workspace-premium" size={40} color={fixedColors.black} />
          <Text variant="overline" centered style={styles.ink}>
            {t('certificates.heading')}
          </Text>
          <Text variant="title" centered style={styles.ink}>
            {certificate.fullName}
          </Text>
          <Text variant="caption" centered style={styles.faint}>
            {t('certificates.forCourse')}
          </Text>
          <Text variant="strong" centered style={styles.ink}>
            {certificate.courseTitle}
          </Text>
          <View style={styles.rule} />
          <Text variant="caption" centered style={styles.ink}>
            {t('certificates.number', { number: certificate.number })}
          </Text>
          <Text variant="caption" centered style={styles.faint}>
            {`${dottedDate(kyivDate(new Date(certificate.issuedAt)))} · ${t('common:appName')}`}
          </Text>
        </View>
      </View>
      <Button
        variant="outline"
        icon={inBrowser ? 'file-download' : 'share'}
        label={t(inBrowser ? 'certificates.download' : 'certificates.share')}
        busy={sharing.isPending}
        onPress={() => sharing.mutate()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  sheet: { padding: space.sm, backgroundColor: fixedColors.white },
  frame: {
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xl,
    borderWidth: 2,
    borderColor: fixedColors.black,
  },
  rule: { width: 48, height: 2, marginVertical: space.xs, backgroundColor: fixedColors.black },
  ink: { maxWidth: '100%', color: fixedColors.black },
  faint: { color: fixedColors.mutedOnWhite },
});
