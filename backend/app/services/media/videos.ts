import { ValidationError } from '../../errors';

const POSITION_TAG = /gps|location|coordinates/i;

/** Removes the video's metadata in place. Throws a `ValidationError` if a position remains that ExifTool cannot remove. */
export async function removeVideoMetadata(path: string, contentType: string): Promise<void> {
  const { ExifTool } = await import('exiftool-vendored');
  const exifTool = new ExifTool({ maxProcs: 1 });
  try {
    // ExifTool cannot write WebM.
    if (contentType !== 'video/webm')
      await exifTool.write(path, {}, { writeArgs: ['-all=', '-overwrite_original'] });
    // `-ee` also reads GPS tracks that action cameras embed in the stream.
    const tags = await exifTool.readRaw(path, {
      readArgs: ['-ee', '-*gps*', '-*location*', '-*coordinates*'],
    });
    if (Object.keys(tags).some((name) => POSITION_TAG.test(name))) {
      throw new ValidationError(
        'file',
        'This video holds a position that Keenwell cannot remove. Save it without location, and try again.',
        'position_in_media',
      );
    }
  } finally {
    await exifTool.end();
  }
}
