import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ReviewScreen } from '@/components/queue/ReviewScreen';

export default function ReviewRoute(): ReactElement {
  const { id, passing } = useLocalSearchParams<{ id: string; passing?: string }>();
  return <ReviewScreen key={id} id={id} passing={passing === 'true'} />;
}
