import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PersonScreen } from '@/components/people/PersonScreen';

export default function PersonRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PersonScreen key={id} id={id} />;
}
