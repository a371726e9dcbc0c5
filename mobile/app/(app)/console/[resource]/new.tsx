import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EntryForm } from '@/components/console/EntryForm';
import { isResourceName } from '@/components/console/registry';

export default function NewEntryRoute(): ReactElement {
  const { resource } = useLocalSearchParams<{ resource: string }>();
  return isResourceName(resource) ? <EntryForm name={resource} /> : <Redirect href="/console" />;
}
