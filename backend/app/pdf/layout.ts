import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import PDFDocument from 'pdfkit';

export type Document = PDFKit.PDFDocument;

export const MARGIN = 56;
export const CONTENT_WIDTH = 595.28 - 2 * MARGIN;
export const BODY_SIZE = 14;
export const COLORS = {
  text: '#0F1B2D',
  secondary: '#3D4B62',
  brand: '#1A4A8A',
  bar: '#2563EB',
  rule: '#C9CFD8',
  concern: '#8F1D17',
};

const require = createRequire(import.meta.url);
const readFont = (variant: string) =>
  readFileSync(require.resolve(`@expo-google-fonts/noto-sans/${variant}/NotoSans_${variant}.ttf`));

/** Noto Sans covers Latin, Greek and Cyrillic. PDFKit's built-in fonts cover only Western European letters. */
const FONTS = {
  regular: readFont('400Regular'),
  italic: readFont('400Regular_Italic'),
  bold: readFont('700Bold'),
  boldItalic: readFont('700Bold_Italic'),
};
export type FontName = keyof typeof FONTS;

export function createDocument(): Document {
  const document = new PDFDocument({
    size: 'A4',
    margins: { top: MARGIN, left: MARGIN, right: MARGIN, bottom: MARGIN + 24 },
    bufferPages: true,
    lang: 'en',
    info: { Title: 'Keenwell report' },
  });
  for (const [name, font] of Object.entries(FONTS)) document.registerFont(name, font);
  return document;
}

/** Starts a new page unless `height` points fit on the current one. */
export function reserveHeight(document: Document, height: number): void {
  if (document.y + height > document.page.maxY()) document.addPage();
}

interface TextStyle {
  font?: FontName;
  size?: number;
  color?: string;
  gapAfter?: number;
}

export function writeText(
  document: Document,
  text: string,
  { font = 'regular', size = BODY_SIZE, color = COLORS.text, gapAfter = 4 }: TextStyle = {},
): void {
  document
    .font(font)
    .fontSize(size)
    .fillColor(color)
    .text(text, MARGIN, document.y, { width: CONTENT_WIDTH });
  document.y += gapAfter;
}

/** Keeps the heading on the same page as the first `minContentHeight` points of its content. */
export function writeHeading(document: Document, text: string, minContentHeight = 100): void {
  document.y += 12;
  reserveHeight(document, 34 + minContentHeight);
  writeText(document, text, { font: 'bold', size: 20, color: COLORS.brand, gapAfter: 6 });
}
