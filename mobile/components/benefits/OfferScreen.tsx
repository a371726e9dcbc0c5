import { dottedDate } from '@companion/core/time/kyiv';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Page } from '@/components/ui/Page';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { errorMessage } from '@/lib/api/errors';
import { useClaimOffer, useCodedOffer, useOffer } from '@/lib/hooks/content/useBenefits';
import { feedback } from '@/lib/services/feedback';
import { openLink } from '@/lib/device/links';
import { isRunning, type OfferTerms } from '@/lib/services/offerCodes';
import { CodeDialog } from './CodeDialog';
import { CATEGORY_ICONS } from './OfferCard';

function UseButton({ offer }: { offer: OfferTerms }) {
  const { t } = useTranslation('benefits');
  const claim = useClaimOffer();
  const coded = useCodedOffer(offer.id);
  const [shownCode, setShownCode] = useState<string | null>(null);
  const isLink = offer.codeMode === 'link';

  const redeem = async () => {
    try {
      // What is already known needs no network, and opens within the tap, as a popup blocker wants.
      const known = isLink ? claim.data : coded;
      const { code, link } = known || (await claim.mutateAsync(offer));
      if (isLink && link) await openLink(link);
      else setShownCode(code);
      feedback.vibrate('success');
    } catch (error) {
      feedback.error(errorMessage(error));
    }
  };

  if (!isRunning(offer)) return <Banner message={t('ended')} />;
  return (
    <>
      <Button
        icon={isLink ? 'open-in-new' : 'confirmation-number'}
        label={t('use')}
        busy={claim.isPending}
        onPress={redeem}
      />
      {shownCode && <CodeDialog code={shownCode} onClose={() => setShownCode(null)} />}
    </>
  );
}

export function OfferScreen(): ReactElement {
  const { t } = useTranslation('benefits');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useOffer(id);
  return (
    <Page
      title={t('offer')}
      backTo="/benefits"
      query={query}
      footer={query.data && <UseButton offer={query.data} />}
    >
      {(offer) => (
        <>
          <Pill icon={CATEGORY_ICONS[offer.category]} label={t(`categories.${offer.category}`)} />
          <Text role="heading" aria-level={2} variant="headline">
            {offer.title}
          </Text>
          <Card>
            <DetailRow label={t('partner')} value={offer.partner} />
            <DetailRow label={t('validUntil')} value={dottedDate(offer.validUntil)} />
            <DetailRow label={t('terms')} value={offer.terms} />
            <DetailRow label={t('how')} value={t(`modes.${offer.codeMode}`)} />
          </Card>
        </>
      )}
    </Page>
  );
}
