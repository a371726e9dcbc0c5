import { chromium } from '@playwright/test';
import { findBrowser, findHeadlessShell } from '../../scripts/browser.mjs';

interface BrowserOptions {
  /** A .y4m file that the browser takes for its camera's picture. With none it refuses the camera. */
  camera?: string;
  /** Takes the whole browser, in which a permission can be refused and later granted. */
  asksPermission?: boolean;
}

export function launchBrowser({ camera, asksPermission }: BrowserOptions = {}) {
  return chromium.launch({
    executablePath: asksPermission ? findBrowser() : findHeadlessShell(),
    channel: asksPermission ? 'chromium' : undefined,
    args: [
      '--disable-quic',
      // A test's profile is gone before compiled code could be used again.
      '--v8-cache-options=none',
      '--use-fake-device-for-media-stream',
      ...(asksPermission ? [] : [`--use-fake-ui-for-media-stream=${camera ? 'allow' : 'deny'}`]),
      ...(camera ? [`--use-file-for-fake-video-capture=${camera}`] : []),
    ],
  });
}
