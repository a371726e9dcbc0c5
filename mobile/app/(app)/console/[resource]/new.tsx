import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EntryEditor } from '@/components/console/EntryEditor';
import { isResourceName } from '@/components/console/registry';

export default function NewEntryRoute(): ReactElement {
  const { resource } = useLocalSearchParams<{ resource: string }>();
  return isResourceName(resource) ? (
    <EntryEditor key={resource} name={resource} />
  ) : (
    <Redirect href="/console" />
  );
}
