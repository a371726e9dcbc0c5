import {
  test as base,
  expect,
  type Browser,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import {
  startTestServer,
  type TestServer,
  type TestServerOptions,
} from '../../server/src/testing/testServer';
import { launchBrowser } from './browser';
import { holdBackServiceWorker } from './serviceWorker';
import { signInOn } from './signInOn';

export { expect };

export interface PhoneOptions extends BrowserContextOptions {
  language?: 'uk' | 'en';
  /** A .y4m file for the camera to see. */
  camera?: string;
  /** The camera is refused until the test grants it. */
  asksPermission?: boolean;
}

interface Fixtures {
  /** Set with `test.use({ serverOptions })`. */
  serverOptions: TestServerOptions;
  /** A fresh server for each test. Its clock ticks, and can be moved. */
  server: TestServer;
  /** A blank page in a browser profile of its own, the size of a phone. */
  openPhone(options?: PhoneOptions): Promise<Page>;
  /** Goes through the sign-in screens, and ends on Home. */
  signIn(page: Page, email: string): Promise<void>;
}

export const test = base.extend<Fixtures, { sharedBrowser: Browser }>({
  serverOptions: [{}, { option: true }],

  sharedBrowser: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from it
    async ({}, provide) => {
      const browser = await launchBrowser();
      await provide(browser);
      await browser.close();
    },
    { scope: 'worker' },
  ],

  server: async ({ serverOptions }, provide) => {
    const server = await startTestServer({ ticking: true, ...serverOptions });
    await provide(server);
    await server.close();
  },

  // Any test fails if a page throws, or sends a request outside our origin.
  openPhone: async ({ server, sharedBrowser }, provide) => {
    const opened: { close(): Promise<void> }[] = [];
    const faults: string[] = [];
    await provide(async ({ language = 'en', camera, asksPermission, ...options } = {}) => {
      const browser =
        camera || asksPermission ? await launchBrowser({ camera, asksPermission }) : sharedBrowser;
      const context = await browser.newContext({
        baseURL: server.url,
        viewport: { width: 390, height: 844 },
        locale: language === 'uk' ? 'uk-UA' : 'en-GB',
        timezoneId: 'Europe/Kyiv',
        permissions: camera ? ['camera'] : [],
        ...options,
      });
      opened.push(browser === sharedBrowser ? context : browser);
      await context.addInitScript(holdBackServiceWorker);
      context.setDefaultTimeout(60_000);
      context.on('weberror', (thrown) => faults.push(`${thrown.error().stack}`));
      context.on('request', (request) => {
        const { protocol, origin } = new URL(request.url());
        if (protocol.startsWith('http') && origin !== (options.baseURL ?? server.url)) {
          faults.push(`A request left our origin: ${request.url()}`);
        }
      });
      return context.newPage();
    });
    await Promise.all(opened.map((each) => each.close()));
    expect(faults).toEqual([]);
  },

  signIn: ({ server }, provide) => provide((page, email) => signInOn(page, server, email)),
});
