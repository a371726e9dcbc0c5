import type { Locator, Page } from '@playwright/test';
import { FakeCamera, screenshotOf } from './camera';
import { test as base, expect, type PhoneOptions } from './fixtures';
import { goOffline } from './navigation';

export { expect };

/** A verifier's phone, in English, with no account. */
class Guard {
  readonly verdict: Locator;
  readonly photo: Locator;

  constructor(
    readonly page: Page,
    readonly camera: FakeCamera,
  ) {
    this.verdict = page.getByTestId('verdict');
    this.photo = page.getByTestId('holder-photo');
  }

  /** Leaves any verdict on screen, and scans the picture as a document. */
  async scan(picture: Buffer): Promise<void> {
    if (await this.verdict.isVisible()) await this.press('Scan next');
    await this.read(picture);
  }

  async scanPhoto(picture: Buffer): Promise<void> {
    await this.press('Scan the photo code');
    await this.read(picture);
  }

  press(name: string): Promise<void> {
    return this.page.getByRole('button', { name }).click();
  }

  expectVerdict(word: string): Promise<void> {
    return expect(this.verdict.getByRole('heading')).toHaveText(word);
  }

  expectText(text: string | RegExp): Promise<void> {
    return expect(this.page.getByText(text)).toBeVisible();
  }

  /** Opens the scanner with a network, and waits for the trust list. */
  async sync(): Promise<void> {
    await this.page.context().setOffline(false);
    const stored = () => this.page.evaluate(() => localStorage.getItem('device.trust'));
    const before = this.page.url() === 'about:blank' ? null : await stored();
    await this.page.goto('/verify');
    await expect.poll(stored).not.toBe(before);
  }

  private async read(picture: Buffer): Promise<void> {
    await expect(this.verdict).toBeHidden();
    await this.camera.aimAt(picture);
    await expect(this.verdict).toBeVisible();
    this.camera.lookAway();
  }
}

/** Cuts the network once the app is stored, and starts it again. */
export async function restartOffline(page: Page): Promise<void> {
  await goOffline(page);
  await page.reload();
}

export async function photoCodeOf(holder: Page): Promise<Buffer> {
  await holder.getByTestId('show-photo-code').click();
  const picture = await screenshotOf(holder, 'photo-code');
  await holder.getByTestId('show-pass-code').click();
  return picture;
}

interface Fixtures {
  /** With the scanner open and the trust list stored. */
  guard: Guard;
  /** A signed-in phone that shows the military document's code. */
  openHolder(email: string, options?: PhoneOptions): Promise<Page>;
}

export const test = base.extend<Fixtures>({
  guard: async ({ openPhone }, provide) => {
    const camera = new FakeCamera();
    const guard = new Guard(await openPhone({ camera: camera.file }), camera);
    await guard.sync();
    await provide(guard);
    await guard.page.close();
    camera.remove();
  },

  openHolder: async ({ openPhone, signIn }, provide) => {
    await provide(async (email, options) => {
      const page = await openPhone(options);
      await signIn(page, email);
      await page.goto('/document');
      await page.getByTestId('pass-code').waitFor();
      return page;
    });
  },
});
