import AxeBuilder from '@axe-core/playwright';

/** Returns a description of each accessibility or layout violation on the page's active screen. */
export async function listViolations(page, { withAxe }) {
  const layoutViolations = await page.evaluate(listLayoutViolations);
  if (!withAxe) return layoutViolations;
  // The layout check measures contrast too, at 7:1 and on the page's gradient, which axe cannot evaluate.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .disableRules('color-contrast')
    .analyze();
  return [
    ...layoutViolations,
    ...violations.map(({ id, nodes }) => `axe ${id}: ${nodes[0].html.slice(0, 160)}`),
  ];
}

/** Runs in the page. */
function listLayoutViolations() {
  const MIN_FONT_SIZE = 16;
  const MIN_CONTRAST = 7;
  const MIN_TARGET_SIZE = 56;
  const violations = new Set();
  const parseColor = (css) => /rgba?\(([^)]+)\)/.exec(css)[1].split(',').map(Number);

  function getLuminance(color) {
    const [red, green, blue] = color.map((channel) =>
      channel / 255 <= 0.04045 ? channel / 255 / 12.92 : ((channel / 255 + 0.055) / 1.055) ** 2.4,
    );
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
  }

  /** For the page's gradient, this returns its first and darkest stop. */
  function getBackground(element) {
    const { backgroundColor, backgroundImage } = getComputedStyle(element);
    if (backgroundImage.includes('gradient')) return parseColor(backgroundImage);
    const color = parseColor(backgroundColor);
    return (color[3] ?? 1) === 1 ? color : getBackground(element.parentElement);
  }

  function checkText(element, text) {
    const style = getComputedStyle(element);
    const luminances = [getLuminance(parseColor(style.color)), getLuminance(getBackground(element))];
    const contrast = (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
    const isPreview = style.webkitLineClamp !== 'none';
    const overflows =
      element.scrollWidth > element.clientWidth + 1 || element.scrollHeight > element.clientHeight + 4;
    if (parseFloat(style.fontSize) < MIN_FONT_SIZE) violations.add(`font size ${style.fontSize}: ${text}`);
    if (contrast < MIN_CONTRAST) violations.add(`contrast ${contrast.toFixed(2)}: ${text}`);
    if (overflows && !isPreview) violations.add(`clipped: ${text}`);
    if (/^[a-z]\w+(\.\w+)+$|\{\{|undefined|NaN|Invalid date/.test(text))
      violations.add(`untranslated: ${text}`);
  }

  const root = [...document.querySelectorAll('[role="dialog"]')].at(-1) ?? document.body;
  const isInactiveScreen = (element) => element.closest('[aria-hidden="true"]')?.querySelector('h1');
  for (const element of root.querySelectorAll('*')) {
    const { width, height, left, right } = element.getBoundingClientRect();
    if (width === 0 || isInactiveScreen(element) || getComputedStyle(element).fontFamily.includes('ionicons'))
      continue;
    const text = [...element.childNodes]
      .filter((node) => node.nodeType === Node.TEXT_NODE)
      .map((node) => node.textContent)
      .join('')
      .trim();
    const isTarget = element.matches(
      'button, input, textarea, [role="radio"], [role="checkbox"], [role="switch"], [role="tab"]',
    );
    const name = element.ariaLabel ?? element.textContent.slice(0, 60);
    if (text) checkText(element, text);
    if (isTarget && Math.min(width, height) < MIN_TARGET_SIZE - 0.5)
      violations.add(`target ${width} × ${height}: ${name}`);
    if ((text || isTarget) && (left < -0.5 || right > window.innerWidth + 0.5))
      violations.add(`outside the viewport: ${name}`);
  }
  return [...violations];
}
