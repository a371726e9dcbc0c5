import type { DocumentKind } from '@companion/core/pass/types';
import { toCanvas } from 'qrcode';
import { fixedColors, radius, size, space } from '@/constants/theme';
import { currentSession } from '@/lib/services/account/session';
import { latestSeenTime, now } from '@/lib/services/clock';
import { PASS_CORRECTION, QUIET_MODULES, signPassCode } from '@/lib/services/documents/passCode';
import { standingOf } from '@/lib/services/documents/standing';
import { openStorage } from '@/lib/services/openStorage';
import { useDocumentSlots } from '@/lib/stores/documents';
import { cardLayoutFor } from './cardLayout';

const KIND_AT: Partial<Record<string, DocumentKind>> = {
  '/document': 'document',
  '/defender-id': 'defenderId',
};

/** About where the app's own card has its code, so that the code hardly moves under a scanner. */
const HOLDER_HEIGHT = { compact: 100, full: 162 };

/**
 * A browser needs longer to start React than to read the vault and sign. So a page opened at a
 * document first shows its bare card with the live code, until the app has drawn a screen.
 */
export async function showOpeningCard(): Promise<void> {
  const kind = KIND_AT[location.pathname];
  const root = document.getElementById('root');
  if (!kind || !root || document.hidden) return;
  await openStorage();
  const session = currentSession();
  const { held } = useDocumentSlots.getState()[kind];
  const standing = held && standingOf(held, latestSeenTime());
  if (!session || standing?.state !== 'active') return;

  const card = await drawCard(await signPassCode(session, standing.credential, now()));
  document.body.append(card);
  const observer = new MutationObserver(() => {
    if (!root.textContent) return;
    observer.disconnect();
    card.remove();
  });
  observer.observe(root, { childList: true, subtree: true });
  await nextPaint();
}

async function drawCard(code: string): Promise<HTMLElement> {
  const screen = { width: innerWidth, height: innerHeight, fontScale: 1 };
  const { compact, padding, codeSize } = cardLayoutFor(screen);
  const canvas = document.createElement('canvas');
  const width = codeSize * devicePixelRatio;
  await toCanvas(canvas, code, {
    errorCorrectionLevel: PASS_CORRECTION,
    margin: QUIET_MODULES,
    width,
  });
  canvas.style.cssText = `display: block; width: ${codeSize}px; border-radius: ${radius.control}px`;
  canvas.dataset.testid = 'opening-pass-code';

  const card = document.createElement('div');
  const above = padding + HOLDER_HEIGHT[compact ? 'compact' : 'full'];
  card.style.cssText = `position: fixed; top: ${size.header + space.lg}px; left: 50%; translate: -50%;
    padding: ${above}px ${padding}px ${size.control + 2 * padding}px;
    border-radius: ${radius.frame}px; background: ${fixedColors.black}`;
  card.append(canvas);
  return card;
}

function nextPaint(): Promise<void> {
  return new Promise((painted) => requestAnimationFrame(() => setTimeout(painted)));
}
