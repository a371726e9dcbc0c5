import type { OfferUse } from '@companion/core/api/benefits';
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
import { useClaimOffer, useOffer, useOfferCode } from '@/lib/hooks/content/useBenefits';
import { useWhenInView } from '@/lib/hooks/useWhenInView';
import { feedback } from '@/lib/services/feedback';
import { openLink } from '@/lib/device/links';
import { isRunning, type OfferTerms } from '@/lib/services/content/offers';
import { CodeDialog } from './CodeDialog';
import { CATEGORY_ICONS } from './OfferCard';

const tellOfFailure = (error: unknown) => feedback.error(errorMessage(error));

function UseButton({ offer }: { offer: OfferTerms }) {
  const { t } = useTranslation('benefits');
  const claim = useClaimOffer();
  const whenInView = useWhenInView();
  const ownCode = useOfferCode(offer.id);
  const [shownCode, setShownCode] = useState<string | null>(null);
  const isLink = offer.codeMode === 'link';

  function present({ code, link }: Pick<OfferUse, 'code' | 'link'>): void {
    feedback.vibrate('success');
    if (code) setShownCode(code);
    else if (link) openLink(link).catch(tellOfFailure);
  }

  function redeem(): void {
    if (ownCode) return present({ code: ownCode, link: null });
    // A link is asked for each time, since it may have been corrected.
    claim.mutateAsync(offer).then((use) => whenInView(() => present(use)), tellOfFailure);
  }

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
