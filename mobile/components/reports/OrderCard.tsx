import type { ContractOrder } from '@companion/core/reports/order';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { ORDER_ICON } from './appearance';
import { useWording } from './wording';

export function OrderCard({ order }: { order: ContractOrder }): ReactElement {
  const { name, period } = useWording().order(order);
  return (
    <Card stripe="primary">
      <ListRow icon={ORDER_ICON} title={name} subtitle={period} />
    </Card>
  );
}
