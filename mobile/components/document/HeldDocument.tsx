import type { DocumentKind } from '@companion/core/pass/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TimeInUse } from '@/components/clock/TimeInUse';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useClock } from '@/lib/hooks/useClock';
import { passStateOf } from '@/lib/services/documents/passState';
import { useConnection } from '@/lib/stores/connection';
import type { Held } from '@/lib/stores/documents';
import { formatDateTime } from '@/lib/utils/dates';
import { CardBack } from './CardBack';
import { CardFront } from './CardFront';
import { useCardLayout } from './cardLayout';
import { CardLine } from './CardLine';
import { CodePanel } from './CodePanel';
import { FlipCard } from './FlipCard';
import { Freshness } from './Freshness';
import { timeLeftText, warningText } from './passWording';
import { ReconnectPanel } from './ReconnectPanel';

interface HeldDocumentProps {
  kind: DocumentKind;
  held: Held;
  onShow: boolean;
  unsaved?: boolean;
  refresh: () => Promise<void>;
}

export function HeldDocument({
  kind,
  held,
  onShow,
  unsaved,
  refresh,
}: HeldDocumentProps): ReactElement {
  const { t } = useTranslation('document');
  const { latestSeen, isBehindMark, isCorrected } = useClock(onShow);
  const online = useConnection((connection) => connection.online);
  const pass = passStateOf(held, latestSeen);
  const { state } = pass;
  const stop = state === 'active' || state === 'needsSync' ? null : state;
  const warning = warningText(t, pass);
  // A pass also seems to run out when the clock jumps ahead.
  const ranOut = held.pass !== null && (state === 'needsSync' || state === 'expired');
  // A clock put right since the last sync is now corrected wrongly, and nothing else would tell.
  const mayBeMiscorrected = state === 'active' && isCorrected && !online;
  const clockTrouble = isBehindMark ? 'turnedBack' : mayBeMiscorrected ? 'corrected' : null;
  const { codeSize } = useCardLayout(clockTrouble ? 2 : 1);

  const lines = (
    <>
      {warning && <CardLine warns icon="warning-amber" text={warning} />}
      {pass.state === 'active' && !warning && (
        <CardLine
          icon={online ? 'cloud-done' : 'cloud-off'}
          text={t(online ? 'worksOffline' : 'offlineLeft', { left: timeLeftText(t, pass.msLeft) })}
        />
      )}
      {state === 'needsSync' && (
        <CardLine
          icon="cloud-off"
          text={t('verifiedAt', { time: formatDateTime(held.fields.syncedAt) })}
        />
      )}
      {clockTrouble && <CardLine warns icon="history" text={t(`clock.${clockTrouble}.title`)} />}
    </>
  );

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
      <FlipCard
        front={(flip) => (
          <CardFront held={held} stop={stop} lines={lines} onFlip={flip}>
            {pass.state === 'active' && (
              <CodePanel
                credential={pass.credential}
                photoCode={held.fields.photoCode}
                size={codeSize}
                onShow={onShow}
                onPress={flip}
              />
            )}
            {state === 'needsSync' && <ReconnectPanel height={codeSize} onRetry={refresh} />}
          </CardFront>
        )}
        back={(flip) => <CardBack held={held} state={state} onFlip={flip} />}
      />
      {(clockTrouble || ranOut) && (
        <Card>
          {clockTrouble && <Text>{t(`clock.${clockTrouble}.message`)}</Text>}
          <TimeInUse />
        </Card>
      )}
      {unsaved && (
        <Banner variant="warning" title={t('unsaved.title')} message={t('unsaved.message')} />
      )}
      {state !== 'needsSync' && <Freshness syncedAt={held.fields.syncedAt} pass={pass} />}
    </>
  );
}
