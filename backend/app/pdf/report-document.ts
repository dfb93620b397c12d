import { buffer } from 'node:stream/consumers';
import type { Report, ReportFigures, TextBlock } from '@keenwell/domain/api/reports';
import { LEAF_PATH } from '@keenwell/domain/brand';
import { addDays, type IsoDate } from '@keenwell/domain/calendar';
import { METRICS } from '@keenwell/domain/enums';
import { CATALOGUE } from '@keenwell/domain/reports/catalogue';
import {
  describeMetric,
  describeResults,
  formatMetricValue,
  METRIC_NAMES,
} from '@keenwell/domain/reports/figure-text';
import { FLAG_TEXTS } from '@keenwell/domain/reports/flags';
import { DISCLAIMER } from '@keenwell/domain/reports/text';
import { CHART_HEIGHT, drawBarChart } from './chart';
import {
  BODY_SIZE,
  COLORS,
  CONTENT_WIDTH,
  createDocument,
  type Document,
  type FontName,
  MARGIN,
  reserveHeight,
  writeHeading,
  writeText,
} from './layout';

const LIST_INDENT = 28;
const MAX_LIST_DEPTH = 4;
const METRIC_BLOCK_HEIGHT = CHART_HEIGHT + 72;

const dateFormat = new Intl.DateTimeFormat('en-GB', { dateStyle: 'long', timeZone: 'UTC' });
const formatDate = (date: IsoDate) => dateFormat.format(new Date(date));

export function buildReportPdf(report: Report): Promise<Buffer> {
  const document = createDocument();
  writeHeader(document, report);
  for (const block of report.summaryBlocks) writeBlock(document, block);
  if (report.figures) writeFigures(document, report.figures, report.periodStart);
  writeFlags(document, report);
  writeRecommendations(document, report);
  writeFooters(document);
  document.end();
  return buffer(document);
}

function writeHeader(document: Document, report: Report): void {
  document.save().translate(MARGIN, MARGIN).scale(1.2).path(LEAF_PATH).fill(COLORS.brand).restore();
  document
    .font('bold')
    .fontSize(22)
    .fillColor(COLORS.brand)
    .text('Keenwell', MARGIN + 36, MARGIN - 1);
  document.y += 12;
  writeText(document, `Report for ${report.seniorName}`, { font: 'bold', size: 24 });
  writeText(document, `${formatDate(report.periodStart)} to ${formatDate(report.periodEnd)}`, {
    color: COLORS.secondary,
    gapAfter: 0,
  });
  writeText(document, `From ${[report.authorName, report.authorOrg].filter(Boolean).join(', ')}`, {
    color: COLORS.secondary,
  });
  if (report.status === 'draft')
    writeText(document, 'Draft: not sent yet', { font: 'bold', color: COLORS.concern });
  if (report.withdrawnAt)
    writeText(document, `This report was withdrawn: ${report.withdrawalReason}`, {
      font: 'bold',
      color: COLORS.concern,
    });
  document
    .moveTo(MARGIN, document.y + 6)
    .lineTo(MARGIN + CONTENT_WIDTH, document.y + 6)
    .lineWidth(2)
    .stroke(COLORS.brand);
  document.y += 22;
}

function getSpanFont({ bold, italic }: TextBlock['spans'][number]): FontName {
  if (bold) return italic ? 'boldItalic' : 'bold';
  return italic ? 'italic' : 'regular';
}

function writeBlock(document: Document, { marker, depth, spans }: TextBlock): void {
  const indent = LIST_INDENT * Math.min(Math.max(depth, marker ? 1 : 0), MAX_LIST_DEPTH);
  reserveHeight(document, 3 * BODY_SIZE);
  const top = document.y;
  document.font('regular').fontSize(BODY_SIZE).fillColor(COLORS.text);
  if (marker) document.text(marker, MARGIN + indent - LIST_INDENT, top, { lineBreak: false });
  document.x = MARGIN + indent;
  document.y = top;
  for (const line of splitLines(spans)) {
    line.forEach((span, index) =>
      document
        .font(getSpanFont(span))
        .text(span.text, { width: CONTENT_WIDTH - indent, continued: index < line.length - 1 }),
    );
  }
  document.y += marker ? 3 : 9;
}

/** PDFKit misplaces text that follows a line break inside continued text, so each line is written separately. */
function splitLines(spans: TextBlock['spans']): TextBlock['spans'][] {
  const lines: TextBlock['spans'][] = [[]];
  for (const span of spans) {
    span.text.split('\n').forEach((text, index) => {
      if (index > 0) lines.push([]);
      if (text !== '') lines.at(-1)?.push({ ...span, text });
    });
  }
  return lines;
}

function writeFigures(document: Document, figures: ReportFigures, periodStart: IsoDate): void {
  const metrics = METRICS.filter((metric) => figures.metrics[metric].current.mean !== null);
  const results = describeResults(figures);
  if (metrics.length > 0) writeHeading(document, 'Your figures', METRIC_BLOCK_HEIGHT);
  for (const metric of metrics) {
    const { values } = figures.metrics[metric];
    reserveHeight(document, METRIC_BLOCK_HEIGHT);
    writeText(document, METRIC_NAMES[metric], { font: 'bold', gapAfter: 0 });
    writeText(document, describeMetric(metric, figures) ?? '', { gapAfter: 10 });
    drawBarChart(document, values, {
      first: formatDate(periodStart),
      last: formatDate(addDays(periodStart, values.length - 1)),
      formatValue: (value) => formatMetricValue(metric, value),
    });
  }
  if (results.length > 0) writeHeading(document, 'Tests, games and goals', 40);
  for (const sentence of results) writeText(document, sentence);
}

function writeFlags(document: Document, { riskFlags }: Report): void {
  if (riskFlags.length > 0) writeHeading(document, 'Worth your attention', 60);
  for (const flag of riskFlags) {
    reserveHeight(document, 60);
    writeText(document, FLAG_TEXTS[flag].seniorTitle, { font: 'bold', gapAfter: 0 });
    writeText(document, FLAG_TEXTS[flag].seniorExplanation, { gapAfter: 9 });
  }
}

function writeRecommendations(document: Document, { recommendations }: Report): void {
  if (recommendations.length > 0) writeHeading(document, 'Try this', 120);
  for (const { title, frequency, activityKey } of recommendations) {
    const activity = activityKey && CATALOGUE[activityKey];
    reserveHeight(document, activity ? 120 : 50);
    writeText(document, title, { font: 'bold', size: 16, gapAfter: 0 });
    writeText(document, frequency, { color: COLORS.brand, font: 'bold', gapAfter: 2 });
    if (activity)
      writeText(document, `${activity.reason}\nHow to start: ${activity.howToStart}`, { gapAfter: 0 });
    if (activity?.caution) writeText(document, activity.caution, { font: 'italic', gapAfter: 0 });
    document.y += 12;
  }
}

function writeFooters(document: Document): void {
  const pageCount = document.bufferedPageRange().count;
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    document.switchToPage(pageIndex);
    document.y = document.page.maxY() + 12;
    // Without this, PDFKit adds a page for text inside the bottom margin.
    document.page.margins.bottom = 0;
    writeText(document, `${DISCLAIMER}\nPage ${pageIndex + 1} of ${pageCount}`, {
      size: 11.5,
      color: COLORS.secondary,
    });
  }
}
