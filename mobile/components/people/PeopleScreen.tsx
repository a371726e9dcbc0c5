import { PEOPLE_FILTERS, type PeopleFilter } from '@companion/core/api/people';
import { CONTRACT_REMINDER_DAYS } from '@companion/core/reports/myContract';
import { useGlobalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListPage } from '@/components/ui/ListPage';
import { SearchInput } from '@/components/ui/SearchInput';
import { useOpenItem } from '@/components/ui/TwoPanes';
import { usePeople, useProposals } from '@/lib/hooks/people/usePeople';
import { itemsOf } from '@/lib/utils/paging';
import { PersonCard } from './PersonCard';

export function PeopleScreen(): ReactElement {
  const { t } = useTranslation(['people', 'common']);
  const [q, setQ] = useState('');
  const [filter, setFilter] = useState<PeopleFilter>();
  const query = usePeople({ q, filter });
  const proposals = useProposals();
  const waiting = itemsOf(proposals.data).length;
  const open = useOpenItem();
  const { id: openId } = useGlobalSearchParams<{ id?: string }>();
  const filters = PEOPLE_FILTERS.map((value) => ({
    value,
    label: t(`filters.${value}`, { days: CONTRACT_REMINDER_DAYS }),
  }));

  return (
    <ListPage
      title={t('title')}
      query={{ ...query, refetch: () => Promise.all([query.refetch(), proposals.refetch()]) }}
      above={
        <>
          {waiting > 0 && (
            <Button
              icon="pending-actions"
              label={`${t('proposals.title')} · ${waiting}${proposals.hasNextPage ? '+' : ''}`}
              onPress={() => open('/people/proposals')}
            />
          )}
          <SearchInput label={t('search')} onSearch={setQ} />
          <ChipGroup
            scrolls
            label={t('filter')}
            value={filter}
            onChange={setFilter}
            options={[{ value: undefined, label: t('common:all') }, ...filters]}
          />
        </>
      }
      items={itemsOf(query.data)}
      keyOf={({ id }) => id}
      renderItem={(person) => (
        <PersonCard
          person={person}
          isOpen={person.id === openId}
          showsContract={filter === 'contractEnding'}
        />
      )}
      empty={<EmptyState icon="search-off" title={t('noMatch')} message={t('noMatchHint')} />}
    />
  );
}
