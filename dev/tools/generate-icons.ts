// Writes the app icons in mobile/assets. Run: npx tsx dev/tools/generate-icons.ts

import { fileURLToPath } from 'node:url';
import { LEAF_PATH } from '@keenwell/domain/brand';
import sharp from 'sharp';

const NAVY = '#1A4A8A';
const WHITE = '#FFFFFF';

/** `padding` is in the units of the 24 × 24 leaf. */
const ICONS = [
  { fileName: 'icon.png', size: 1024, padding: 8, leafColor: WHITE, background: NAVY },
  { fileName: 'adaptive-icon.png', size: 1024, padding: 14, leafColor: WHITE, background: 'none' },
  { fileName: 'splash-icon.png', size: 512, padding: 5, leafColor: NAVY, background: 'none' },
  { fileName: 'favicon.png', size: 96, padding: 3, leafColor: WHITE, background: NAVY },
];

for (const { fileName, size, padding, leafColor, background } of ICONS) {
  const side = 24 + 2 * padding;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 ${side} ${side}">
    <rect width="${side}" height="${side}" fill="${background}"/>
    <path transform="translate(${padding} ${padding})" d="${LEAF_PATH}" fill="${leafColor}"/>
  </svg>`;
  await sharp(Buffer.from(svg)).toFile(
    fileURLToPath(new URL(`../../mobile/assets/${fileName}`, import.meta.url)),
  );
}
