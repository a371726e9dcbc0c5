import type { ReactElement } from 'react';
import { PinRequired } from '@/components/lock/PinRequired';
import { CommentsScreen } from '@/components/surveys/CommentsScreen';

export default function CommentsRoute(): ReactElement {
  return (
    <PinRequired>
      <CommentsScreen />
    </PinRequired>
  );
}
