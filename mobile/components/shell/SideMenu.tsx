import Constants from 'expo-constants';
import { router } from 'expo-router';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Overlay } from '@/components/ui/Overlay';
import { Text } from '@/components/ui/Text';
import { size, space } from '@/constants/theme';
import { useSignOut } from '@/lib/hooks/account/useSignOut';
import { makeStyles } from '@/lib/hooks/useTheme';
import { useUser } from '@/lib/stores/session';
import { closeSideMenu, useSideMenu } from '@/lib/stores/sideMenu';
import { useMenuSections } from './useMenuSections';

function MenuPanel({ choose }: { choose: (action: () => void) => void }) {
  const { t } = useTranslation(['shell', 'common']);
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const user = useUser();
  const sections = useMenuSections();
  const signOut = useSignOut();

  return (
    <View style={[styles.panel, { paddingTop: top, paddingBottom: bottom }]}>
      <View style={styles.header}>
        <Text variant="title" style={styles.grow}>
          {t('common:appName')}
        </Text>
        <IconButton icon="close" label={t('common:close')} onPress={closeSideMenu} />
      </View>
      <ScrollView contentContainerStyle={styles.content}>
        <View>
          <Text variant="strong">{user.fullName}</Text>
          <Text variant="caption" tone="muted">
            {user.unitName}
          </Text>
        </View>
        {sections.map(({ title, links }) => (
          <View key={title}>
            <Text role="heading" aria-level={2} variant="overline" tone="muted">
              {title}
            </Text>
            {links.map(({ label, icon, href }) => (
              <ListRow
                key={label}
                role="link"
                title={label}
                icon={icon}
                trailing={null}
                onPress={() => choose(() => router.push(href))}
              />
            ))}
          </View>
        ))}
        <View style={styles.foot}>
          <ListRow
            title={t('menu.signOut')}
            icon="logout"
            tone="danger"
            trailing={null}
            onPress={() => choose(signOut)}
          />
          <Text variant="caption" tone="muted">
            {t('menu.version', { version: Constants.expoConfig?.version })}
          </Text>
        </View>
      </ScrollView>
    </View>
  );
}

export function SideMenu(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { open } = useSideMenu();
  const afterClosing = useRef<() => void>(undefined);

  useEffect(() => closeSideMenu, []);

  const choose = (action: () => void) => {
    closeSideMenu();
    // iOS will not present the scanner or a dialog while another modal is still on screen.
    if (Platform.OS === 'ios') afterClosing.current = action;
    else action();
  };
  const onDismiss = () => {
    afterClosing.current?.();
    afterClosing.current = undefined;
  };

  return (
    <Overlay
      visible={open}
      animationType={Platform.OS === 'web' ? 'none' : 'fade'}
      aria-label={t('menu')}
      onRequestClose={closeSideMenu}
      onDismiss={onDismiss}
    >
      <View pointerEvents="box-none" style={styles.column}>
        <MenuPanel choose={choose} />
      </View>
      <Pressable aria-hidden tabIndex={-1} onPress={closeSideMenu} style={styles.scrim} />
    </Overlay>
  );
}

const useStyles = makeStyles((palette) => ({
  scrim: { ...StyleSheet.absoluteFillObject, backgroundColor: palette.scrim },
  column: { flex: 1, zIndex: 1, width: '100%', maxWidth: size.column, alignSelf: 'center' },
  panel: { flex: 1, width: '84%', maxWidth: 320, backgroundColor: palette.card },
  header: {
    minHeight: size.header + 2,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderBottomWidth: 2,
    borderBottomColor: palette.primary,
  },
  grow: { flex: 1 },
  content: { flexGrow: 1, gap: space.lg, padding: space.lg },
  foot: {
    marginTop: 'auto',
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderTopColor: palette.borderLight,
  },
}));
