import { randomUUID } from 'node:crypto';
import { rename } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import type { Media } from '@keenwell/domain/api/community';
import { MEDIA_ERRORS } from '@keenwell/domain/community/media';
import { LIMITS } from '@keenwell/domain/limits';
import { fileTypeFromFile } from 'file-type';
import {
  type AuthenticatedUser,
  type Context,
  readAsUser,
  runAsUser,
  type UserTransaction,
} from '../../context';
import { ForbiddenError, HttpError, ValidationError } from '../../errors';
import { PARTIAL_UPLOAD_SUFFIX } from './cleanup';
import { signMedia } from './links';
import { removeVideoMetadata } from './videos';

const JPEG = { contentType: 'image/jpeg', extension: 'jpg' };
const MP4 = { contentType: 'video/mp4', extension: 'mp4' };

/** The stored format for each accepted type, which is detected from the file's bytes. */
const STORED_FORMATS: Record<string, typeof JPEG | undefined> = {
  'image/jpeg': JPEG,
  'image/heic': JPEG,
  'image/heif': JPEG,
  'image/png': { contentType: 'image/png', extension: 'png' },
  'image/webp': { contentType: 'image/webp', extension: 'webp' },
  'video/mp4': MP4,
  'video/x-m4v': MP4,
  'video/quicktime': { contentType: 'video/quicktime', extension: 'mov' },
  'video/webm': { contentType: 'video/webm', extension: 'webm' },
};

interface Upload {
  id: string;
  body: Readable;
  declaredByteCount: number;
}

/** No transaction is open while `body` streams, because an upload can take minutes. */
export async function uploadMedia(
  context: Context,
  user: AuthenticatedUser,
  { id, body, declaredByteCount }: Upload,
): Promise<Media> {
  const existing = await readAsUser(context, user, (tx) => findOwnMedia(tx, id));
  if (existing) return existing;
  if (declaredByteCount > LIMITS.mediaBytes) throw createTooLargeError();

  const file = await storeFile(context, body);
  return runAsUser(context, user, async (tx) => {
    await tx.db
      .insertInto('media')
      .values({ ...file, id, ownerId: user.id, createdAt: tx.now })
      .execute();
    return signMedia(tx, { id, ...file }, 'visible');
  });
}

async function findOwnMedia(tx: UserTransaction, id: string): Promise<Media | undefined> {
  const media = await tx.db
    .selectFrom('media')
    .select(['id', 'contentType', 'ownerId'])
    .where('id', '=', id)
    .executeTakeFirst();
  if (media && media.ownerId !== tx.user.id) throw new ForbiddenError();
  return media && signMedia(tx, media, 'visible');
}

function createTooLargeError(): HttpError {
  return new HttpError(413, 'too_large', MEDIA_ERRORS.tooLarge);
}

/** Leaves `body` open on failure, because destroying it would reset the connection before the error response. */
async function* readChunks(body: Readable): AsyncIterable<Uint8Array> {
  let byteCount = 0;
  for await (const chunk of body.iterator({ destroyOnReturn: false }) as AsyncIterable<Uint8Array>) {
    byteCount += chunk.length;
    if (byteCount > LIMITS.mediaBytes) throw createTooLargeError();
    yield chunk;
    releaseChunk(chunk);
  }
}

/** Frees the memory of a written chunk now. The garbage collector lets about 64 MB of buffers accumulate first. */
function releaseChunk({ buffer, byteLength }: Uint8Array): void {
  if (buffer instanceof ArrayBuffer && buffer.byteLength === byteLength) buffer.transfer(0);
}

async function storeFile(context: Context, body: Readable) {
  const { mediaStore } = context.gateways;
  const uploadName = randomUUID() + PARTIAL_UPLOAD_SUFFIX;
  try {
    await mediaStore.writeFile(uploadName, readChunks(body));
    return await convertFile(context, mediaStore.getPath(uploadName));
  } finally {
    await mediaStore.deleteFile(uploadName);
  }
}

async function convertFile({ gateways: { mediaStore }, cpuTasks }: Context, inputPath: string) {
  const detectedType = (await fileTypeFromFile(inputPath))?.mime ?? '';
  const format = STORED_FORMATS[detectedType];
  if (!format) throw new HttpError(415, 'unsupported_media', MEDIA_ERRORS.unsupported);

  const fileName = `${randomUUID()}.${format.extension}`;
  const outputPath = mediaStore.getPath(fileName);
  try {
    if (detectedType.startsWith('image/')) {
      await cpuTasks.convertImage({ inputPath, outputPath, isHeic: detectedType.startsWith('image/hei') });
    } else {
      await rename(inputPath, outputPath);
      await removeVideoMetadata(outputPath, format.contentType);
    }
  } catch (error) {
    await mediaStore.deleteFile(fileName);
    throw error instanceof HttpError
      ? error
      : new ValidationError('file', MEDIA_ERRORS.unreadable, 'unreadable_media');
  }
  return { fileName, contentType: format.contentType };
}
