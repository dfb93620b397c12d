import * as z from 'zod';
import { LIMITS } from '../limits';
import { id, requiredText, stored } from './common';

export const MessageInput = z.object({
  id,
  threadId: id,
  body: requiredText(LIMITS.shortText, 'Write a message first.'),
});
export type MessageInput = z.output<typeof MessageInput>;

export const Message = z.object({
  id: stored.id,
  threadId: stored.id,
  senderId: stored.id,
  body: z.string(),
  sentAt: stored.instant,
});
export type Message = z.output<typeof Message>;
