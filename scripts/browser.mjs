import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const MAC_CHROME = '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome';

function onPath(name) {
  return (process.env.PATH ?? '').split(delimiter).map((folder) => join(folder, name));
}

/** The installed Chromium or Chrome; undefined leaves the choice to Playwright's own copy. */
export function findBrowser() {
  return process.env.CHROMIUM_PATH || [...NAMES.flatMap(onPath), MAC_CHROME].find(existsSync);
}

/** The same engine with no browser around it, which takes half the processor time. */
export function findHeadlessShell() {
  return onPath('chromium-headless-shell').find(existsSync) ?? findBrowser();
}
