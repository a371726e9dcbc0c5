import type { QueueItem } from '@companion/core/api/reports';
import type { ReactElement, ReactNode } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { useWording } from './wording';

interface PersonRowProps {
  person: QueueItem['member'];
  trailing?: ReactNode;
}

export function PersonRow({ person, trailing }: PersonRowProps): ReactElement {
  const rank = useWording().rank(person.rankId);
  return (
    <ListRow
      title={person.fullName}
      subtitle={`${rank} · ${person.serviceNumber}`}
      trailing={trailing}
    />
  );
}
