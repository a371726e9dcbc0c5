import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/IconButton';
import { KeyboardAvoider } from '@/components/ui/keyboard';
import { goBack } from '@/components/ui/PageHeader';
import { fixedColors, space } from '@/constants/theme';
import { useSession } from '@/lib/stores/session';
import { NightText } from './NightText';

interface NightFrameProps {
  /** Fills the screen behind everything else. */
  backdrop?: ReactNode;
  /** After the title. */
  action?: ReactNode;
  footer: ReactNode;
  /** The body starts again from its top when this changes. */
  bodyKey?: string;
  children: ReactNode;
}

export function NightFrame({
  backdrop,
  action,
  footer,
  bodyKey,
  children,
}: NightFrameProps): ReactElement {
  const { t } = useTranslation(['verify', 'common']);
  const signedIn = useSession(({ user }) => user !== null);
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoider behavior="padding" style={styles.screen}>
      <StatusBar style="light" />
      {backdrop}
      <View style={[styles.header, { paddingTop: top }]}>
        <IconButton
          icon="close"
          label={t('common:close')}
          color={fixedColors.white}
          onPress={() => goBack(signedIn ? '/' : '/sign-in')}
        />
        <NightText
          role="heading"
          aria-level={1}
          variant="heading"
          maxFontSizeMultiplier={1.5}
          style={styles.title}
        >
          {t('title')}
        </NightText>
        {action}
      </View>
      <ScrollView
        key={bodyKey}
        tabIndex={0}
        contentContainerStyle={styles.body}
        keyboardShouldPersistTaps="handled"
      >
        {children}
      </ScrollView>
      <View style={[styles.footer, { paddingBottom: bottom + space.md }]}>{footer}</View>
    </KeyboardAvoider>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: fixedColors.black },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 6,
    backgroundColor: fixedColors.black,
  },
  title: { flex: 1, paddingVertical: space.md },
  body: { flexGrow: 1, gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.xs },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderTopColor: fixedColors.borderOnBlack,
    backgroundColor: fixedColors.black,
  },
});
