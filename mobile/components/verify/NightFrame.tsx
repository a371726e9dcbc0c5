import { StatusBar } from 'expo-status-bar';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ShareList } from '@/components/handOver/ShareList';
import { IconButton } from '@/components/ui/IconButton';
import { KeyboardAvoider } from '@/components/ui/keyboard';
import { goBack } from '@/components/ui/PageHeader';
import { fixedColors, space } from '@/constants/theme';
import { useCheckpoint } from '@/lib/stores/checkpoint';
import { useSession } from '@/lib/stores/session';
import { NightText } from './NightText';

interface NightFrameProps {
  /** After the title. */
  action?: ReactNode;
  footer: ReactNode;
  /** At the top. The children fill what it leaves. */
  panel: ReactNode;
  children: ReactNode;
}

export function NightFrame({ action, footer, panel, children }: NightFrameProps): ReactElement {
  const { t } = useTranslation(['verify', 'common']);
  const signedIn = useSession(({ user }) => user !== null);
  const checkId = useCheckpoint(({ check }) => check?.id);
  const { top, bottom } = useSafeAreaInsets();
  const body = useRef<ScrollView>(null);

  // With large text the body can scroll, and each check must start from its top.
  useEffect(() => void body.current?.scrollTo({ y: 0, animated: false }), [checkId]);

  return (
    <KeyboardAvoider behavior="padding" style={styles.screen}>
      <StatusBar style="light" />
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
        <ShareList />
        {action}
      </View>
      <ScrollView
        ref={body}
        tabIndex={0}
        contentContainerStyle={styles.body}
        keyboardShouldPersistTaps="handled"
      >
        <View style={styles.panel}>{panel}</View>
        {children ? <View style={styles.rest}>{children}</View> : null}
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
  body: { flexGrow: 1 },
  panel: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
    backgroundColor: fixedColors.black,
  },
  rest: { flexGrow: 1, gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.sm },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderTopColor: fixedColors.borderOnBlack,
    backgroundColor: fixedColors.black,
  },
});
