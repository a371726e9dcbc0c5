import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PersonRow } from '@/components/reports/PersonRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { ListPage } from '@/components/ui/ListPage';
import { Touchable } from '@/components/ui/Touchable';
import { useIsDesk, useOpenItem } from '@/components/ui/TwoPanes';
import { useProposals } from '@/lib/hooks/people/usePeople';
import { itemsOf } from '@/lib/utils/paging';
import { personHref } from './links';
import { ProposalCard } from './ProposalCard';

export function ProposalsScreen(): ReactElement {
  const { t } = useTranslation('people', { keyPrefix: 'proposals' });
  const query = useProposals();
  const open = useOpenItem();
  return (
    <ListPage
      title={t('title')}
      leading={useIsDesk() ? 'none' : 'back'}
      backTo="/people"
      query={query}
      items={itemsOf(query.data)}
      keyOf={({ id }) => id}
      renderItem={(proposal) => (
        <ProposalCard
          proposal={proposal}
          heading={
            <Touchable role="link" onPress={() => open(personHref(proposal.person.id))}>
              <PersonRow
                person={proposal.person}
                trailing={<Icon name="chevron-right" tone="muted" />}
              />
            </Touchable>
          }
        />
      )}
      empty={<EmptyState icon="done-all" title={t('empty')} message={t('emptyHint')} />}
    />
  );
}
