// Retakes the pictures in docs/images from a fresh demo: `npm run screenshots`.
import { mkdir } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { startTestServer } from '../server/src/testing/testServer';
import { launchBrowser } from './support/browser';
import { FakeCamera, screenshotOf } from './support/camera';
import { openFromMenu, openTab, press, shown } from './support/navigation';
import { keepUnlocking } from './support/pin';
import { enterCodeOn } from './support/signInOn';

const IMAGES = fileURLToPath(new URL('../docs/images/', import.meta.url));
const PHONE = { width: 390, height: 845 };
const SCALE = 2;
const FRAME = { width: 330, height: 715, gap: 20, radius: 20 };

const server = await startTestServer({ seed: 'demo', ticking: true });
const camera = new FakeCamera();
const browser = await launchBrowser({ camera: camera.file });

async function openPhone(email?: string): Promise<Page> {
  const page = await browser.newPage({
    baseURL: server.url,
    viewport: PHONE,
    deviceScaleFactor: SCALE,
    locale: 'en-GB',
    timezoneId: 'Europe/Kyiv',
    permissions: ['camera'],
    reducedMotion: 'reduce',
  });
  page.setDefaultTimeout(90_000);
  if (email) {
    await enterCodeOn(page, server, email);
    await keepUnlocking(page);
    await page.reload();
  }
  return page;
}

/** The screen, once it shows that text and has finished loading. */
async function shoot(page: Page, text: string | RegExp): Promise<Buffer> {
  await shown(page, text).first().waitFor();
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor({ state: 'hidden' });
  await page.waitForFunction(() =>
    [...document.images].every((image) => image.complete || !image.checkVisibility()),
  );
  return page.screenshot({ animations: 'disabled' });
}

/** Writes the screens side by side, each with a phone's rounded corners. */
async function saveStrip(name: string, screens: Buffer[]): Promise<void> {
  const { width, height, gap, radius } = FRAME;
  const outline = (paint: string) =>
    Buffer.from(`<svg width="${width}" height="${height}">
      <rect x="0.5" y="0.5" width="${width - 1}" height="${height - 1}" rx="${radius}" ${paint}/>
    </svg>`);
  const frames = screens.map(async (screen, place) => ({
    left: place * (width + gap),
    top: 0,
    input: await sharp(screen)
      .resize(width, height)
      .composite([
        { input: outline('fill="black"'), blend: 'dest-in' },
        { input: outline('fill="none" stroke="#999999"') },
      ])
      .toBuffer(),
  }));
  const sheet = { width: screens.length * (width + gap) - gap, height };
  await sharp({ create: { ...sheet, channels: 4, background: 'transparent' } })
    .composite(await Promise.all(frames))
    .png({ palette: true })
    .toFile(`${IMAGES}${name}.png`);
  console.log(`docs/images/${name}.png`);
}

const open = (page: Page, name: RegExp) => page.getByRole('button', { name }).first().click();

async function shootCheckpoint(member: Page) {
  const guard = await openPhone();
  await guard.goto('/verify');
  await shown(guard, 'Point the camera').waitFor();

  await openTab(member, 'Document');
  const code = await screenshotOf(member, 'pass-code');
  await camera.aimAt(code);
  const front = await shoot(member, 'Works offline');
  await guard.getByTestId('holder-photo').waitFor();
  const valid = await shoot(guard, 'Checked by the server');

  await server.run('status', '00100001', '--document', 'revoked', '--reason', 'Screenshots');
  camera.lookAway();
  await press(guard, 'Scan next');
  // The scanner ignores a code until it has been out of view.
  await guard.waitForTimeout(4000);
  await camera.aimAt(code);
  const withdrawn = await shoot(guard, 'This code was withdrawn');
  await guard.close();
  return { front, valid, withdrawn };
}

async function shootSections(member: Page) {
  const home = await shoot(member, 'Personnel');
  await openTab(member, 'Pulse');
  const pulse = await shoot(member, 'Рапорт без паперу');
  await openTab(member, 'Training');
  const training = await shoot(member, 'Військове лідерство');
  await openFromMenu(member, 'Benefits');
  const benefits = await shoot(member, 'Знижка 15%');
  await press(member, 'Back');
  return [home, pulse, training, benefits];
}

async function shootContract(member: Page) {
  await openTab(member, 'Reports');
  await press(member, 'New report');
  const types = await shoot(member, 'What do you want to ask for?');
  await open(member, /New contract/);
  const terms = await shoot(member, 'Expected end');
  await member.getByRole('radio', { name: /Combat/ }).click();
  await press(member, 'Continue');
  await member.getByRole('textbox', { name: 'Phone number' }).fill('067 000 00 00');
  await member.getByRole('checkbox').click();
  await press(member, 'Continue');
  await member.getByRole('button', { name: 'Submit report', disabled: false }).waitFor();
  const confirmation = await shoot(member, 'Check all that will be sent');
  await press(member, 'Submit report');
  await shown(member, 'Withdraw').waitFor();
  await member.reload();
  return { types, terms, confirmation, submitted: await shoot(member, 'Withdraw') };
}

async function shootReview() {
  const reviewer = await openPhone('reviewer@example.org');
  await openFromMenu(reviewer, 'Review queue');
  const queue = await shoot(reviewer, 'Overdue: due');
  await open(reviewer, /\d+ months/);
  const report = await shoot(reviewer, 'Rule checks');
  await press(reviewer, 'Return');
  return { queue, report, returning: await shoot(reviewer, 'Return for correction?') };
}

async function shootPeople() {
  const reviewer = await openPhone('reviewer2@example.org');
  await openFromMenu(reviewer, 'People');
  const list = await shoot(reviewer, 'Бондар');
  await reviewer.getByLabel('Name or service number').fill('00100001');
  await open(reviewer, /Коваленко/);
  const person = await shoot(reviewer, 'Freeze');
  await open(reviewer, /Freeze/);
  return [list, person, await shoot(reviewer, /^Reason$/)];
}

async function shootConsole() {
  const editor = await openPhone('editor@example.org');
  await openFromMenu(editor, 'Editor console');
  const menu = await shoot(editor, 'Lessons and tests');
  await open(editor, /^Posts/);
  const posts = await shoot(editor, 'Published');
  await open(editor, /Як відновити сон/);
  return [menu, posts, await shoot(editor, 'Replace')];
}

try {
  await mkdir(IMAGES, { recursive: true });
  const member = await openPhone('member@example.org');
  await saveStrip('sections', await shootSections(member));
  const contract = await shootContract(member);
  await saveStrip('contract', Object.values(contract));
  await saveStrip('people', await shootPeople());
  await member.goto('/');
  const checkpoint = await shootCheckpoint(member);
  await saveStrip('checkpoint', Object.values(checkpoint));
  const review = await shootReview();
  await saveStrip('review', Object.values(review));
  await saveStrip('console', await shootConsole());
  await saveStrip('overview', [checkpoint.front, checkpoint.valid, contract.terms, review.queue]);
} finally {
  await browser.close();
  await server.close();
  camera.remove();
}
