import { chromium } from '@playwright/test';
import { findBrowser } from '../../scripts/browser.mjs';

/** `camera` is a .y4m file that the browser takes for its camera's picture. */
export function launchBrowser({ camera }: { camera?: string } = {}) {
  return chromium.launch({
    executablePath: findBrowser(),
    args: [
      '--disable-quic',
      '--use-fake-device-for-media-stream',
      ...(camera ? [`--use-file-for-fake-video-capture=${camera}`] : []),
    ],
  });
}
