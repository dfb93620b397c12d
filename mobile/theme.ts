export const colors = {
  text: '#0F1B2D',
  secondary: '#3D4B62',
  inverse: '#FFFFFF',
  action: '#1E40AF',
  band: '#1A4A8A',
  good: '#14562A',
  watch: '#664400',
  concern: '#8F1D17',
  mind: '#5130A8',
  play: '#7D3307',
  people: '#862049',
  card: '#FFFFFF',
  pageTop: '#F1ECE4',
  pageBottom: '#FBF8F3',
  track: '#E5E7EB',
  outline: '#6B7890',
  pressed: 'rgba(15, 27, 45, 0.16)',
  backdrop: 'rgba(15, 27, 45, 0.55)',
} as const;
export type ColorName = keyof typeof colors;

/** Backgrounds for text in the colour of the same name. */
export const tints = {
  secondary: '#ECEEF2',
  action: '#E6EDF7',
  good: '#E6F4E2',
  watch: '#FFF3D6',
  concern: '#FFE6DC',
  mind: '#ECE6F6',
  play: '#F5EAD6',
  people: '#F5E3EA',
} as const;
export type Tone = keyof typeof tints;

export const chartColors = {
  blue: '#2563EB',
  green: '#1F7A3A',
  purple: '#7C5BE3',
  orange: '#C2500F',
} as const;

export const fonts = { regular: 'Atkinson-Medium', bold: 'Atkinson-Bold' } as const;

export const radii = { small: 14, control: 18, card: 22, pill: 28 } as const;

export const spacing = { tiny: 4, small: 8, medium: 12, gap: 16, gutter: 18, card: 20 } as const;

export const layout = {
  minTarget: 56,
  iconTile: 48,
  focusRing: 3,
  twoPaneMinWidth: 1000,
  sidePaneWidth: 420,
  dialogWidth: 520,
} as const;

export const cardShadow = '0 4px 14px rgba(15, 27, 45, 0.08)';

export const TEXT_SCALES = { normal: 1, large: 1.18, largest: 1.36 } as const;
export type TextSize = keyof typeof TEXT_SCALES;

const BASE_SIZES = {
  senior: { display: 40, title: 30, heading: 26, body: 22, caption: 18, control: 64, contentWidth: 560 },
  caregiver: { display: 32, title: 28, heading: 22, body: 18, caption: 16, control: 56, contentWidth: 980 },
};
export type Audience = keyof typeof BASE_SIZES;
export type Sizes = ReturnType<typeof getSizes>;
export type TextVariant = keyof Sizes['font'];

export function getSizes(audience: Audience, textSize: TextSize) {
  const base = BASE_SIZES[audience];
  const textScale: number = TEXT_SCALES[textSize];
  const scaleFont = (size: number) => Math.round(size * textScale);
  return {
    textScale,
    controlHeight: base.control,
    contentWidth: base.contentWidth,
    font: {
      display: scaleFont(base.display),
      title: scaleFont(base.title),
      heading: scaleFont(base.heading),
      body: scaleFont(base.body),
      caption: scaleFont(base.caption),
      /** For tab and chart labels, which have no room to grow. */
      label: 16,
    },
  };
}
