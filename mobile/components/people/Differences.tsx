import { STATUS_FLAGS, type Difference, type StatusFlags } from '@companion/core/api/people';
import { dottedDate } from '@companion/core/time/kyiv';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useWording } from '@/components/reports/wording';
import { Text } from '@/components/ui/Text';
import { PortraitPair } from './Portrait';

const isFlag = (field: string): field is keyof StatusFlags =>
  STATUS_FLAGS.some((flag) => flag === field);

function DifferenceRow({ field, from, to }: Difference): ReactElement {
  const { t } = useTranslation('people');
  const { rank } = useWording();

  function worded(value: string | null): string {
    if (value === null) return t('none');
    if (isFlag(field)) return t(value === 'true' ? 'yes' : 'no');
    if (field === 'rankId') return rank(Number(value));
    if (field === 'contractEnd') return value === 'open' ? t('contract.open') : dottedDate(value);
    if (field !== 'status' && field !== 'role') return value;
    const known: Record<string, string> = t(field, { returnObjects: true });
    return known[value] ?? value;
  }

  if (field === 'photo' && to) return <PortraitPair from={from} to={to} />;
  if (field === 'photo') return <Text variant="strong">{t('newPhoto')}</Text>;
  if (field === 'signOut') return <Text variant="strong">{t('field.signOut')}</Text>;
  return (
    <View>
      <Text variant="strong">{t(`field.${field}`)}</Text>
      <Text selectable>
        <Text tone="muted">{`${worded(from)} → `}</Text>
        {worded(to)}
      </Text>
    </View>
  );
}

/** Each thing that a change touches, before and after. */
export function Differences({ of }: { of: Difference[] }): ReactElement[] {
  return of.map((difference) => <DifferenceRow key={difference.field} {...difference} />);
}
