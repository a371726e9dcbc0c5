import type { OfferCategory } from '@companion/core/benefits/offers';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useOfferCode } from '@/lib/hooks/content/useBenefits';
import type { OfferTerms } from '@/lib/services/content/offers';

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

interface OfferCardProps {
  offer: OfferTerms;
  showsCode: boolean;
}

export function OfferCard({ offer, showsCode }: OfferCardProps): ReactElement {
  const { t } = useTranslation('benefits');
  const code = useOfferCode(offer.id);
  return (
    <Card role="link" onPress={() => router.push(`/benefits/${offer.id}`)}>
      <ListRow
        icon={CATEGORY_ICONS[offer.category]}
        title={offer.title}
        subtitle={`${t(`categories.${offer.category}`)} · ${offer.partner}`}
      />
      {code &&
        (showsCode ? (
          <Text variant="title">{code}</Text>
        ) : (
          <Pill icon="check" label={t('hasCode')} />
        ))}
    </Card>
  );
}
