import type { DocumentKind } from '@companion/core/pass/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ClockWarning } from '@/components/clock/ClockWarning';
import { TimeInUse } from '@/components/clock/TimeInUse';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { useSeconds } from '@/lib/hooks/documents/useSeconds';
import { useClock } from '@/lib/hooks/useClock';
import { latestSeenTime } from '@/lib/services/clock';
import { standingOf } from '@/lib/services/documents/standing';
import { useConnection } from '@/lib/stores/connection';
import type { Held } from '@/lib/stores/documents';
import { CardBack } from './CardBack';
import { CardFront } from './CardFront';
import { CodePanel } from './CodePanel';
import { FlipCard } from './FlipCard';
import { Freshness } from './Freshness';
import { ReconnectPanel } from './ReconnectPanel';

interface HeldDocumentProps {
  kind: DocumentKind;
  held: Held;
  onShow: boolean;
  syncing?: boolean;
  unsaved?: boolean;
  refresh: () => Promise<void>;
}

export function HeldDocument({
  kind,
  held,
  onShow,
  syncing,
  unsaved,
  refresh,
}: HeldDocumentProps): ReactElement {
  const { t } = useTranslation('document');
  const standing = standingOf(held, useSeconds(latestSeenTime, onShow));
  const { isBehindMark, isCorrected } = useClock();
  const online = useConnection((connection) => connection.online);
  const { state } = standing;
  const stop = state === 'active' || state === 'needsSync' ? null : state;
  const warning = standing.state === 'active' ? standing.warning : null;
  const ranOut = held.pass !== null && (state === 'needsSync' || state === 'expired');
  // A clock put right since the last sync is now corrected wrongly, and nothing else would tell.
  const mayBeMiscorrected = state === 'active' && isCorrected && !online;

  return (
    <>
      {stop && (
        <Banner
          variant="danger"
          icon="block"
          title={t(`${kind}.${stop}`)}
          message={t(`stopped.${stop}`)}
        />
      )}
      {isBehindMark && <ClockWarning />}
      <FlipCard
        front={(flip) => (
          <CardFront
            kind={kind}
            held={held}
            stop={stop}
            warning={warning && t(`warning.${warning}.title`)}
            onFlip={flip}
          >
            {standing.state === 'active' && (
              <CodePanel
                credential={standing.credential}
                photoCode={held.fields.photoCode}
                onShow={onShow}
                onPress={flip}
              />
            )}
            {state === 'needsSync' && <ReconnectPanel busy={syncing} onRetry={refresh} />}
          </CardFront>
        )}
        back={(flip) => <CardBack held={held} stop={stop} onFlip={flip} />}
      />
      {mayBeMiscorrected && !isBehindMark && (
        <Banner icon="schedule" title={t('corrected.title')} message={t('corrected.message')}>
          <TimeInUse />
        </Banner>
      )}
      {unsaved && (
        <Banner variant="warning" title={t('unsaved.title')} message={t('unsaved.message')} />
      )}
      <Freshness syncedAt={held.fields.syncedAt} standing={standing} />
      {/* A pass also seems to run out when the clock jumps ahead. */}
      {ranOut && !isBehindMark && (
        <Card>
          <TimeInUse />
        </Card>
      )}
    </>
  );
}
