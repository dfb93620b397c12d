import { readFile } from 'node:fs/promises';
import decodeHeic from 'heic-decode';
import sharp, { type Sharp } from 'sharp';

const MAX_DIMENSION = 2560;
const MAX_INPUT_PIXELS = 110_000_000;

sharp.cache(false);

export interface ImageConversion {
  inputPath: string;
  /** Its extension selects the output format. */
  outputPath: string;
  isHeic: boolean;
}

/** Re-encoding drops all metadata, including the position. The EXIF orientation is applied first. */
export async function convertImage({ inputPath, outputPath, isHeic }: ImageConversion): Promise<void> {
  const image = isHeic
    ? await openHeic(inputPath)
    : sharp(inputPath, { limitInputPixels: MAX_INPUT_PIXELS, failOn: 'truncated' }).autoOrient();
  await image
    .resize(MAX_DIMENSION, MAX_DIMENSION, { fit: 'inside', withoutEnlargement: true })
    .toFile(outputPath);
}

/** sharp's prebuilt binaries cannot decode HEIC. */
async function openHeic(path: string): Promise<Sharp> {
  const images = await decodeHeic.all({ buffer: await readFile(path) });
  try {
    const [primary] = images;
    if (!primary || primary.width * primary.height > MAX_INPUT_PIXELS)
      throw new Error(`HEIC file has no image within ${MAX_INPUT_PIXELS} pixels`);
    const { data, width, height } = await primary.decode();
    return sharp(data, { raw: { width, height, channels: 4 } });
  } finally {
    images.dispose();
  }
}
