import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EntryEditor } from '@/components/console/EntryEditor';
import { isResourceName } from '@/components/console/registry';

export default function EntryRoute(): ReactElement {
  const { resource, id } = useLocalSearchParams<{ resource: string; id: string }>();
  return isResourceName(resource) ? (
    <EntryEditor key={id} name={resource} id={id} />
  ) : (
    <Redirect href="/console" />
  );
}
