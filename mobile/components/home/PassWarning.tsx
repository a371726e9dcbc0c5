import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardLine } from '@/components/document/CardLine';
import { warningText } from '@/components/document/passWording';
import { useOnShow } from '@/lib/hooks/documents/useOnShow';
import { useClock } from '@/lib/hooks/useClock';
import { passStateOf } from '@/lib/services/documents/passState';
import { useDocumentSlots } from '@/lib/stores/documents';

/** Says on Home that the document would fail at a checkpoint, or soon will. */
export function PassWarning(): ReactElement | null {
  const { t } = useTranslation('document');
  const { latestSeen, isBehindMark } = useClock(useOnShow());
  const slots = useDocumentSlots();
  const kind = slots.document.held ? 'document' : 'defenderId';
  const { held } = slots[kind];
  if (!held) return null;

  const pass = passStateOf(held, latestSeen);
  const { state } = pass;
  const text =
    state === 'active'
      ? warningText(t, pass)
      : t(state === 'needsSync' ? 'reconnect.onHome' : `${kind}.${state}`);
  return (
    <>
      {text && <CardLine warns icon="warning-amber" text={text} />}
      {isBehindMark && <CardLine warns icon="history" text={t('clock.turnedBack.title')} />}
    </>
  );
}
