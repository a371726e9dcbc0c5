import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** The default mode opens a second page for every check, only to reach frames of other origins. */
export const axeOn = (page: Page) =>
  new AxeBuilder({ page }).options({ resultTypes: ['violations'] }).setLegacyMode();
