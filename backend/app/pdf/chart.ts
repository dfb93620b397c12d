import { COLORS, CONTENT_WIDTH, type Document, MARGIN } from './layout';

const BAR_AREA_HEIGHT = 56;
const LABEL_SIZE = 12;
const AXIS_WIDTH = 76;
const MAX_BAR_WIDTH = 24;
export const CHART_HEIGHT = BAR_AREA_HEIGHT + 30;

interface ChartLabels {
  first: string;
  last: string;
  formatValue: (value: number) => string;
}

/** Draws one bar per entry of `values`. A `null` is drawn as a dot on the axis. */
export function drawBarChart(
  document: Document,
  values: readonly (number | null)[],
  labels: ChartLabels,
): void {
  const top = document.y;
  const baseline = top + BAR_AREA_HEIGHT;
  const width = CONTENT_WIDTH - AXIS_WIDTH;
  const slotWidth = width / values.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, 0.72 * slotWidth);
  const maxValue = Math.max(1, ...values.map((value) => value ?? 0));

  for (const y of [top, baseline])
    document
      .moveTo(MARGIN, y)
      .lineTo(MARGIN + width, y)
      .lineWidth(0.5)
      .stroke(COLORS.rule);
  values.forEach((value, index) => {
    const centerX = MARGIN + (index + 0.5) * slotWidth;
    const height = Math.max(0.75, (BAR_AREA_HEIGHT * (value ?? 0)) / maxValue);
    if (value === null)
      document.circle(centerX, baseline - 2, Math.min(1.5, barWidth / 2)).fill(COLORS.secondary);
    else document.rect(centerX - barWidth / 2, baseline - height, barWidth, height).fill(COLORS.bar);
  });

  document.font('regular').fontSize(LABEL_SIZE).fillColor(COLORS.secondary);
  document.text(labels.formatValue(maxValue), MARGIN + width + 6, top - 8, { lineBreak: false });
  document.text(labels.first, MARGIN, baseline + 2, { width });
  document.text(labels.last, MARGIN, baseline + 2, { width, align: 'right' });
  document.y = top + CHART_HEIGHT;
}
