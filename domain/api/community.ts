import * as z from 'zod';
import { MEDIA_ERRORS } from '../community/media';
import { POST_KINDS } from '../enums';
import { LIMITS } from '../limits';
import { createRequiredTextSchema, PageQuery, responseField, uuid } from './common';

const MEDIA_URL = /\/media\/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})/;

/** Returns the media id in a `url` that `PostInput` accepted. */
export function parseMediaId(url: string): string {
  return MEDIA_URL.exec(url)?.[1] ?? '';
}

export const PostInput = z.object({
  kind: z.enum(POST_KINDS),
  title: createRequiredTextSchema(LIMITS.titleLength, 'Give the post a title.'),
  body: createRequiredTextSchema(LIMITS.longTextLength, 'Write something first.'),
  mediaUrls: z
    .array(z.string().max(500).regex(MEDIA_URL, 'Upload this file to Keenwell first.'))
    .max(LIMITS.mediaPerPost, MEDIA_ERRORS.tooMany)
    .default([])
    .describe('URLs returned by PUT /media/{id}'),
});
export type PostInput = z.output<typeof PostInput>;

export const Media = z.object({
  id: responseField.id,
  kind: z.enum(['image', 'video']),
  url: z.string().describe('A signed link that is valid for one to two hours'),
});
export type Media = z.output<typeof Media>;

export const MediaLinkQuery = z.object({
  expires: z.coerce.number().int(),
  scope: z.enum(['visible', 'hidden']),
  signature: z.string().max(100),
});
export type MediaLinkQuery = z.output<typeof MediaLinkQuery>;

const author = { authorId: responseField.id.nullable(), authorName: z.string() };

export const Post = z.object({
  id: responseField.id,
  ...author,
  kind: z.enum(POST_KINDS),
  title: z.string(),
  body: z.string(),
  mediaUrls: z.array(z.string()),
  media: z.array(Media),
  hidden: z.boolean(),
  reportCount: z.number(),
  reportedByMe: z.boolean(),
  commentCount: z.number(),
  createdAt: responseField.instant,
});
export type Post = z.output<typeof Post>;

export const PostQuery = PageQuery.extend({ kind: z.enum(POST_KINDS).optional() });
export type PostQuery = z.output<typeof PostQuery>;

export const ModerationQuery = PageQuery.extend({ state: z.enum(['pending', 'decided']).default('pending') });
export type ModerationQuery = z.output<typeof ModerationQuery>;

export const ModerationDecision = z.object({ hidden: z.boolean() });

export const CommentInput = z.object({
  postId: uuid,
  body: createRequiredTextSchema(LIMITS.shortTextLength, 'Write a comment first.'),
});
export type CommentInput = z.output<typeof CommentInput>;

export const Comment = z.object({
  id: responseField.id,
  postId: responseField.id,
  ...author,
  body: z.string(),
  createdAt: responseField.instant,
});
export type Comment = z.output<typeof Comment>;
