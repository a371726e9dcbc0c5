import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { Tabs } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '@/components/ui/Icon';
import { fonts, size } from '@/constants/theme';
import { useOutbox } from '@/lib/hooks/useOutbox';
import { usePalette } from '@/lib/hooks/useTheme';
import { SideMenu } from './SideMenu';

export function MainTabs(): ReactElement {
  const { t } = useTranslation('shell');
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();

  const tab = (title: string, icon: IconName): BottomTabNavigationOptions => ({
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ color }) => <Icon name={icon} size={24} color={color} />,
  });

  const unsent = useOutbox('report').items;
  const refused = unsent.some(({ refusal }) => refusal);
  const unsentMark: BottomTabNavigationOptions = {
    tabBarBadge: unsent.length || undefined,
    tabBarBadgeStyle: {
      fontFamily: fonts.bold,
      color: refused ? palette.onDanger : palette.onPrimary,
      backgroundColor: refused ? palette.danger : palette.primary,
    },
  };

  return (
    <>
      <Tabs
        screenOptions={{
          headerShown: false,
          tabBarActiveTintColor: palette.primary,
          tabBarInactiveTintColor: palette.muted,
          tabBarAllowFontScaling: false,
          tabBarLabelPosition: 'below-icon',
          tabBarLabelStyle: {
            fontFamily: fonts.semibold,
            fontWeight: 'normal',
            fontSize: 11,
            lineHeight: 16,
            letterSpacing: -0.2,
            marginHorizontal: -5,
            maxWidth: 120,
          },
          tabBarStyle: { height: size.tabBar + bottom, paddingTop: 2 },
        }}
      >
        <Tabs.Screen name="index" options={tab(t('tabs.home'), 'home')} />
        <Tabs.Screen name="document" options={tab(t('tabs.document'), 'qr-code-2')} />
        <Tabs.Screen
          name="reports"
          options={{ ...tab(t('tabs.reports'), 'description'), ...unsentMark }}
        />
        <Tabs.Screen name="pulse" options={tab(t('tabs.pulse'), 'newspaper')} />
        <Tabs.Screen name="training" options={tab(t('tabs.training'), 'school')} />
      </Tabs>
      <SideMenu />
    </>
  );
}
