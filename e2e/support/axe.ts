import type { Page } from '@playwright/test';
import axe, { type RunOptions } from 'axe-core';

/** What axe finds wrong by the rules with those tags, or by all. A page loads it only once. */
export async function violationsOn(page: Page, tags?: string[]) {
  if (await page.evaluate(() => !('axe' in window))) await page.evaluate(axe.source);
  const options: RunOptions = { resultTypes: ['violations'], ...(tags && { runOnly: tags }) };
  return page.evaluate(async (given) => {
    const inPage = (window as unknown as { axe: typeof axe }).axe;
    return (await inPage.run(given)).violations;
  }, options);
}
