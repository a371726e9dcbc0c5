import type { OfferCategory } from '@companion/core/benefits/offers';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { useCodedOffer } from '@/lib/hooks/content/useBenefits';
import type { OfferTerms } from '@/lib/services/offerCodes';

export const CATEGORY_ICONS: Record<OfferCategory, IconName> = {
  travel: 'train',
  delivery: 'local-shipping',
  fuel: 'local-gas-station',
  equipment: 'backpack',
  medicine: 'medication',
  labTests: 'biotech',
  onlineShopping: 'shopping-cart',
  other: 'local-offer',
};

export function OfferCard({ offer }: { offer: OfferTerms }): ReactElement {
  const { t } = useTranslation('benefits');
  const coded = useCodedOffer(offer.id);
  return (
    <Card role="link" onPress={() => router.push(`/benefits/${offer.id}`)}>
      <ListRow
        icon={CATEGORY_ICONS[offer.category]}
        title={offer.title}
        subtitle={`${t(`categories.${offer.category}`)} · ${offer.partner}`}
      />
      {coded && <Pill icon="check" label={t('hasCode')} />}
    </Card>
  );
}
