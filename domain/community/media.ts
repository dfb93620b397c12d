import { LIMITS } from '../limits';

export const MEDIA_ERRORS = {
  tooMany: `A post can have ${LIMITS.mediaPerPost} photos or videos at most.`,
  tooLarge: 'This file is larger than 50 MB.',
  unsupported:
    'This is not a photo or video that Keenwell can show. Use JPEG, PNG, WebP, HEIC, MP4, QuickTime or WebM.',
  unreadable: 'This file is damaged or cannot be read.',
} as const;

export function findFileSizeError(byteCount: number): string | undefined {
  if (byteCount === 0) return MEDIA_ERRORS.unreadable;
  return byteCount > LIMITS.mediaBytes ? MEDIA_ERRORS.tooLarge : undefined;
}
