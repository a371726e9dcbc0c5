import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import { limitMarks } from '@companion/core/text/marks';
import type { Font } from 'fontkit';
import type { Printout } from './wording';

const MM = 72 / 25.4;
// As for Ukrainian office documents: the wide left margin is for binding.
const MARGINS = { top: 20 * MM, bottom: 20 * MM, left: 30 * MM, right: 10 * MM };
const BODY_SIZE = 14;
const SMALL_SIZE = 11;
const TIME_COLUMN = 35 * MM;
const RESOLUTION = { width: 75 * MM, height: 32 * MM, padding: 3 * MM, lines: 3 };
const PARAGRAPH = { indent: 10 * MM, align: 'justify', paragraphGap: 4 } as const;
/** Besides the post: the space above it, the rank, the name, the date and the remark. */
const SIGNATURE_LINES = 5;
const LINES_KEPT_WITH_SIGNATURE = 3;

type Pdf = PDFKit.PDFDocument;

/** Tinos has the metrics of Times New Roman, and Cyrillic, which PDF's built-in fonts lack. */
async function openTinos(face: string): Promise<Font> {
  const { create } = await import('fontkit');
  const file = `@expo-google-fonts/tinos/${face}/Tinos_${face}.ttf`;
  return create(await readFile(createRequire(import.meta.url).resolve(file))) as Font;
}

/** Parsing a font is three quarters of a document's cost, so all documents share them. */
let fonts: Promise<Font[]> | undefined;

/** Plain data in and bytes out, so that it can run in a worker. */
export async function renderPdf(given: Printout, now: Date): Promise<Buffer> {
  const printout = printable(given);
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

  drawHead(pdf, printout);
  drawRequest(pdf, printout);
  drawSignature(pdf, printout.signature);

  drawHeading(pdf, 'Рішення');
  printout.decision.forEach((line) => pdf.text(line));
  drawHeading(pdf, 'Історія (за київським часом)');
  printout.history.forEach((entry) => drawHistoryEntry(pdf, entry));

  drawFooters(pdf, printout.footer);
  pdf.end();
  return buffer(pdf);
}

/** The font has no glyph for a tab, and text stored by 0.1.0 may hold runs of marks of any length. */
function printable(printout: Printout): Printout {
  return JSON.parse(JSON.stringify(printout), (_key, value: unknown) =>
    typeof value === 'string' ? limitMarks(value).replaceAll('\t', ' ') : value,
  );
}

function keepRoom(pdf: Pdf, height: number): void {
  if (pdf.y + height > pdf.page.maxY()) pdf.addPage();
}

function endPageBy({ page }: Pdf, y: number): void {
  page.margins = { ...MARGINS, bottom: Math.max(MARGINS.bottom, page.height - y) };
}

/** A commander writes the resolution by hand, at the top left of the first page. */
function drawResolutionBox(pdf: Pdf, stamp: string | null): void {
  const { left, top } = MARGINS;
  const { width, height, padding, lines } = RESOLUTION;
  pdf
    .lineWidth(stamp ? 2 : 0.5)
    .rect(left, top, width, height)
    .stroke();
  if (stamp) {
    const centred = { width, align: 'center' } as const;
    const spare = height - pdf.font('bold').fontSize(20).heightOfString(stamp, centred);
    pdf.text(stamp, left, top + spare / 2, centred).font('regular');
    return;
  }
  pdf.fontSize(SMALL_SIZE).text('Резолюція командира', left + padding, top + padding / 2);
  for (let line = 0; line < lines; line++) {
    const y = top + height - padding - line * 8 * MM;
    pdf
      .moveTo(left + padding, y)
      .lineTo(left + width - padding, y)
      .stroke();
  }
}

function drawHead(pdf: Pdf, { addressee, stamp, registration, subtitle }: Printout): void {
  const besideBox = MARGINS.left + RESOLUTION.width + RESOLUTION.padding;
  pdf.fontSize(BODY_SIZE).text(addressee, besideBox, MARGINS.top, { align: 'right' });
  drawResolutionBox(pdf, stamp);
  const underBox = MARGINS.top + RESOLUTION.height + RESOLUTION.padding / 2;
  pdf.fontSize(SMALL_SIZE).text(registration, MARGINS.left, underBox).moveDown();
  pdf.font('bold').fontSize(BODY_SIZE).text('РАПОРТ', { align: 'center' }).font('regular');
  if (subtitle) pdf.fontSize(SMALL_SIZE).text(subtitle, { align: 'center' });
  pdf.fontSize(BODY_SIZE).moveDown(0.5);
}

/** A signature alone on its page could be put under any text, so the closing lines stay with it. */
function drawRequest(pdf: Pdf, { request, signature }: Printout): void {
  const paragraphs = request.flatMap((text) => text.split('\n')).filter(Boolean);
  const lineHeight = pdf.currentLineHeight(true);
  const signatureHeight = pdf.heightOfString(signature.position) + SIGNATURE_LINES * lineHeight;

  for (const [index, paragraph] of paragraphs.entries()) {
    if (index >= paragraphs.length - LINES_KEPT_WITH_SIGNATURE) {
      const end = pdf.y + pdf.heightOfString(paragraphs.slice(index).join('\n'), PARAGRAPH);
      if (end + signatureHeight > pdf.page.maxY()) {
        endPageBy(pdf, end - LINES_KEPT_WITH_SIGNATURE * lineHeight);
      }
    }
    pdf.text(paragraph, PARAGRAPH);
  }
}

function drawSignature(pdf: Pdf, { position, rank, name, date }: Printout['signature']): void {
  pdf.moveDown().text(position).text(rank);
  const room = pdf.page.width - MARGINS.left - MARGINS.right;
  if (pdf.widthOfString(`${rank}    ${name}`) < room) pdf.moveUp();
  pdf.text(name, { align: 'right' }).text(date);
  pdf.fontSize(SMALL_SIZE).text('Подано в електронній формі');
}

function drawHeading(pdf: Pdf, heading: string): void {
  keepRoom(pdf.moveDown(), 4 * pdf.currentLineHeight());
  pdf.font('bold').text(heading).font('regular').moveDown(0.3);
}

function drawHistoryEntry(pdf: Pdf, { time, text }: Printout['history'][number]): void {
  keepRoom(pdf, 2 * pdf.currentLineHeight(true));
  pdf.text(time, MARGINS.left).moveUp();
  pdf.text(text, MARGINS.left + TIME_COLUMN).moveDown(0.3);
}

function drawFooters(pdf: Pdf, footer: string): void {
  const { count } = pdf.bufferedPageRange();
  for (let page = 0; page < count; page++) {
    pdf.switchToPage(page);
    const line = `${footer} · сторінка ${page + 1} з ${count}`;
    const y = pdf.page.height - MARGINS.bottom + 5 * MM;
    pdf.fontSize(8).text(line, MARGINS.left, y, { lineBreak: false });
  }
}
