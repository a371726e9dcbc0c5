import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EntryList } from '@/components/console/EntryList';
import { isResourceName } from '@/components/console/registry';

export default function EntryListRoute(): ReactElement {
  const { resource } = useLocalSearchParams<{ resource: string }>();
  return isResourceName(resource) ? <EntryList name={resource} /> : <Redirect href="/console" />;
}
