import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Font } from 'fontkit';
import type { Printout } from './wording';

const MM = 72 / 25.4;
// As for Ukrainian office documents: the wide left margin is for binding.
const MARGINS = { top: 20 * MM, bottom: 20 * MM, left: 30 * MM, right: 10 * MM };
const BODY_SIZE = 14;
const SMALL_SIZE = 11;
const TIME_COLUMN = 35 * MM;
const SIGNATURE_HEIGHT = 35 * MM;

type Pdf = PDFKit.PDFDocument;

/** Tinos has the metrics of Times New Roman, and Cyrillic, which PDF's built-in fonts lack. */
async function openTinos(face: string): Promise<Font> {
  const { create } = await import('fontkit');
  const file = `@expo-google-fonts/tinos/${face}/Tinos_${face}.ttf`;
  return create(await readFile(createRequire(import.meta.url).resolve(file))) as Font;
}

/** Parsing a font is three quarters of a document's cost, so all documents share them. */
let fonts: Promise<Font[]> | undefined;
let queue: Promise<unknown> = Promise.resolve();

/** Draws one document at a time, and lets other requests through in between. */
export function renderPdf(printout: Printout, now: Date): Promise<Buffer> {
  const rendered = queue.then(() => nextTurn()).then(() => draw(printout, now));
  queue = Promise.allSettled([rendered]);
  return rendered;
}

async function draw(printout: Printout, now: Date): Promise<Buffer> {
  // Loaded on demand: it is large, and few requests need it.
  const { default: PdfDocument } = await import('pdfkit');
  fonts ??= Promise.all(['400Regular', '700Bold'].map(openTinos));
  // PDFKit takes a parsed font where its types know only a path.
  const [regular, bold] = (await fonts) as unknown as string[];
  const pdf = new PdfDocument({
    size: 'A4',
    margins: MARGINS,
    font: regular,
    lang: 'uk',
    bufferPages: true,
    info: { Title: 'Рапорт', CreationDate: now },
  });
  pdf.registerFont('regular', regular).registerFont('bold', bold);

  pdf.fontSize(BODY_SIZE).text(printout.addressee, { align: 'right' }).moveDown(3);
  pdf.font('bold').text('РАПОРТ', { align: 'center' }).moveDown().font('regular');
  for (const paragraph of printout.request) {
    pdf.text(printable(paragraph), { indent: 10 * MM, align: 'justify', paragraphGap: 4 });
  }
  drawSignature(pdf, printout.signature);

  drawHeading(pdf, 'Рішення');
  printout.decision.forEach((line) => pdf.text(printable(line)));
  drawHeading(pdf, 'Історія (за київським часом)');
  printout.history.forEach((entry) => drawHistoryEntry(pdf, entry));

  drawFooters(pdf, printout.footer);
  pdf.end();
  return buffer(pdf);
}

/** The font has no glyph for a tab. */
function printable(text: string): string {
  return text.replaceAll('\t', ' ');
}

function keepRoom(pdf: Pdf, height: number): void {
  if (pdf.y + height > pdf.page.maxY()) pdf.addPage();
}

function drawSignature(pdf: Pdf, { position, rank, name, date }: Printout['signature']): void {
  keepRoom(pdf.moveDown(1.5), SIGNATURE_HEIGHT);
  pdf.text(position).text(rank);
  const room = pdf.page.width - MARGINS.left - MARGINS.right;
  if (pdf.widthOfString(`${rank}    ${name}`) < room) pdf.moveUp();
  pdf.text(name, { align: 'right' }).text(date);
  pdf.fontSize(SMALL_SIZE).text('Подано в електронній формі').moveDown();
}

function drawHeading(pdf: Pdf, heading: string): void {
  keepRoom(pdf.moveDown(), 4 * pdf.currentLineHeight());
  pdf.font('bold').text(heading).font('regular').moveDown(0.3);
}

function drawHistoryEntry(pdf: Pdf, { time, text }: Printout['history'][number]): void {
  keepRoom(pdf, 2 * pdf.currentLineHeight(true));
  pdf.text(time, MARGINS.left).moveUp();
  pdf.text(printable(text), MARGINS.left + TIME_COLUMN).moveDown(0.3);
}

function drawFooters(pdf: Pdf, footer: string): void {
  const { count } = pdf.bufferedPageRange();
  for (let page = 0; page < count; page++) {
    pdf.switchToPage(page);
    const line = `${footer} · сторінка ${page + 1} з ${count}`;
    pdf.fontSize(8).text(line, MARGINS.left, pdf.page.maxY() + 5 * MM, { lineBreak: false });
  }
}
