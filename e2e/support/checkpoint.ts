import type { Locator, Page } from '@playwright/test';
import type { TestServer } from '../../server/src/testing/testServer';
import { FakeCamera, screenshotOf } from './camera';
import { test as base, expect, type PhoneOptions } from './fixtures';
import { goOffline } from './navigation';

export { expect };

const GREEN = 'rgb(46, 125, 50)';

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
    await expect(this.verdict).toBeHidden();
    await this.camera.aimAt(picture);
    await expect(this.verdict).toBeVisible();
    this.camera.lookAway();
  }

  /** Scans the photo code of the document on screen. */
  async scanPhoto(picture: Buffer): Promise<void> {
    await this.camera.aimAt(picture);
    await expect(this.photo).toBeVisible();
    this.camera.lookAway();
  }

  press(name: string): Promise<void> {
    return this.page.getByRole('button', { name }).click();
  }

  expectVerdict(word: string): Promise<void> {
    return expect(this.verdict.getByRole('heading')).toHaveText(word);
  }

  expectGreen(isGreen: boolean): Promise<void> {
    const block = isGreen ? expect(this.verdict) : expect(this.verdict).not;
    return block.toHaveCSS('background-color', GREEN);
  }

  expectText(text: string | RegExp): Promise<void> {
    return expect(this.page.getByText(text)).toBeVisible();
  }

  /** Opens the scanner with a network, and waits for the trust list. */
  async sync(): Promise<void> {
    await this.page.context().setOffline(false);
    await this.page.goto('about:blank');
    const fetched = this.page.waitForResponse('**/api/trust/pages*');
    await this.page.goto('/verify');
    await (await fetched).finished();
    await expect(this.page.getByTestId('list-age')).toContainText('just now');
  }
}

/** Gives the text to the verifier's field, which must be open. */
export async function typeCode(page: Page, text: string): Promise<void> {
  await page.getByTestId('typed-code').fill(text);
  await page.keyboard.press('Enter');
}

interface HolderCodes {
  code(at?: Date): Promise<string>;
  photoCode: string;
  signOut(): Promise<unknown>;
}

/** What a member's phone would show, without the cost of opening one. */
export async function codesOf(server: TestServer, email: string): Promise<HolderCodes> {
  const member = await server.signIn(email);
  return {
    code: await member.fetchPass(),
    photoCode: (await member.get('/document')).body.photoCode,
    signOut: () => member.post('/auth/sign-out'),
  };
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
