import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

/** The layout of a tab or a menu section. Each `Page` draws its own header. */
export function SectionStack(): ReactElement {
  return <Stack screenOptions={{ headerShown: false }} />;
}
