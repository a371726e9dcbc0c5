import { OFFER_CATEGORIES, type OfferCategory } from '@companion/core/benefits/offers';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup, type Option } from '@/components/ui/ChipGroup';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListPage } from '@/components/ui/ListPage';
import { useMyCodes, useOffers } from '@/lib/hooks/content/useBenefits';
import { OfferCard } from './OfferCard';

type Filter = OfferCategory | 'saved' | undefined;

export function OffersScreen(): ReactElement {
  const { t } = useTranslation(['benefits', 'common']);
  const [filter, setFilter] = useState<Filter>();
  const showsSaved = filter === 'saved';
  const offers = useOffers(showsSaved ? undefined : filter);
  const saved = useMyCodes();
  const shown = showsSaved ? saved : offers;

  const filters: Option<Filter>[] = [
    { value: undefined, label: t('common:all') },
    { value: 'saved', label: t('myCodes') },
    ...OFFER_CATEGORIES.map((value) => ({ value, label: t(`categories.${value}`) })),
  ];

  return (
    <ListPage
      title={t('title')}
      query={shown}
      items={shown.data ?? []}
      keyOf={(offer) => offer.id}
      renderItem={(offer) => <OfferCard offer={offer} showsCode={showsSaved} />}
      above={
        <ChipGroup
          scrolls
          label={t('category')}
          options={filters}
          value={filter}
          onChange={setFilter}
        />
      }
      empty={
        <EmptyState
          icon="local-offer"
          title={t(showsSaved ? 'noCodes' : 'empty')}
          message={t(showsSaved ? 'noCodesHint' : 'emptyHint')}
        />
      }
    />
  );
}
