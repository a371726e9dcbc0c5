import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { expect, test } from '@playwright/test';
import { root } from '../scripts/steps.mjs';
import { signInAt } from '../server/src/testing/client';
import { startServerProcess } from '../server/src/testing/processes';
import { launchBrowser } from './support/browser';

const npm = (cwd: string, ...args: string[]) =>
  execFileSync('npm', args, { cwd, encoding: 'utf8', stdio: 'pipe', maxBuffer: 2 ** 26 }).trim();

const sources = {
  'the packed file': (folder: string) =>
    join(folder, npm(root, 'pack', '--pack-destination', folder)),
  'a git URL of the last commit': () => `git+${pathToFileURL(root)}`,
};

for (const [name, sourceIn] of Object.entries(sources)) {
  test(`${name} installs outside the checkout and runs the demo`, async () => {
    const folder = mkdtempSync(join(tmpdir(), 'companion-package-'));
    writeFileSync(join(folder, 'package.json'), '{}');
    npm(folder, 'install', sourceIn(folder));
    const bin = join(folder, 'node_modules/.bin/service-companion');
    const server = await startServerProcess('demo', { DATA_DIR: join(folder, 'data') }, bin);
    const browser = await launchBrowser();
    try {
      const page = await browser.newPage({ locale: 'en' });
      await page.goto(server.url);
      await expect(page.getByText('Коваленко Олександр Миколайович')).toBeVisible();
      // The service worker installs only if every file of the web app was packed.
      await page.evaluate(() => navigator.serviceWorker.ready);

      const pair = { serviceNumber: '00100003', email: 'reviewer@example.org' };
      const reviewer = await signInAt(server.url, pair);
      const [report] = (await reviewer.get('/reports?scope=unit')).body.items;
      expect((await reviewer.get(`/reports/${report.id}/pdf`)).status).toBe(200);
    } finally {
      await browser.close();
      await server.stop();
      rmSync(folder, { recursive: true });
    }
  });
}
