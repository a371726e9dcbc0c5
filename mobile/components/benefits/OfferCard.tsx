import type { Offer } from '@companion/core/api/benefits';
import type { OfferCategory } from '@companion/core/benefits/offers';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';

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

export function OfferCard({ offer }: { offer: Offer }): ReactElement {
  const { t } = useTranslation('benefits');
  return (
    <Card role="link" onPress={() => router.push(`/benefits/${offer.id}`)}>
      <ListRow
        icon={CATEGORY_ICONS[offer.category]}
        title={offer.title}
        subtitle={`${t(`categories.${offer.category}`)} · ${offer.partner}`}
      />
      {offer.code && <Pill icon="check" label={t('hasCode')} />}
    </Card>
  );
}
