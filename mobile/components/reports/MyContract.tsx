import { monthsBetween, plusDays } from '@companion/core/reports/calendar';
import { needsReminder, type PresentContract } from '@companion/core/reports/myContract';
import { dottedDate, type IsoDate } from '@companion/core/time/kyiv';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useMyContract, useRenewalUnderWay } from '@/lib/hooks/reports/useMyContract';
import { ORDER_ICON, STAGE_LOOKS } from './appearance';
import { showOwnReport, startRenewal } from './navigation';
import { useWording } from './wording';

function ContractEnd({ contract }: { contract: PresentContract }): ReactElement {
  const { t } = useTranslation('reports');
  if (!('end' in contract)) return <ListRow icon="event" title={t(`mine.${contract.state}`)} />;
  const { state, end, daysLeft } = contract;

  function timeLeft(): string {
    if (daysLeft <= 0) return t(state === 'ended' ? 'mine.endedHint' : 'mine.lastDay');
    if (needsReminder(contract)) return t('mine.daysLeft', { count: daysLeft });
    return t('mine.monthsLeft', { count: monthsBetween(plusDays(end, -daysLeft), end) });
  }

  return (
    <ListRow
      icon="event"
      title={t(`mine.${state}`, { end: dottedDate(end) })}
      subtitle={timeLeft()}
    />
  );
}

function Renewal({ start }: { start: IsoDate | null }): ReactElement | null {
  const { t } = useTranslation('reports');
  const words = useWording();
  const underWay = useRenewalUnderWay();
  if (!underWay) {
    return start ? (
      <Button variant="outline" label={t('mine.renew')} onPress={() => startRenewal(start)} />
    ) : null;
  }
  const { id, stage } = underWay;
  const open = (): void => showOwnReport(id);
  return stage === 'approved' ? (
    <ListRow icon={ORDER_ICON} title={t('mine.awaitsOrder')} onPress={open} />
  ) : (
    <ListRow
      icon={STAGE_LOOKS[stage].icon}
      title={t('mine.filed')}
      subtitle={words.stage(stage)}
      onPress={open}
    />
  );
}

function ContractCard({ contract, renewsOn }: ReturnType<typeof useMyContract>): ReactElement {
  return (
    <Card stripe={needsReminder(contract) ? 'primary' : undefined}>
      <ContractEnd contract={contract} />
      <Renewal start={renewsOn} />
    </Card>
  );
}

export function MyContract(): ReactElement {
  const { t } = useTranslation('reports');
  return (
    <Section title={t('mine.title')}>
      <ContractCard {...useMyContract()} />
    </Section>
  );
}

/** For Home: nothing, until the end is near. */
export function ContractReminder(): ReactElement | null {
  const mine = useMyContract();
  return needsReminder(mine.contract) ? <ContractCard {...mine} /> : null;
}
