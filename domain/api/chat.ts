import * as z from 'zod';
import { LIMITS } from '../limits';
import { createRequiredTextSchema, responseField, uuid } from './common';

export const MessageInput = z.object({
  id: uuid,
  threadId: uuid,
  body: createRequiredTextSchema(LIMITS.shortTextLength, 'Write a message first.'),
});
export type MessageInput = z.output<typeof MessageInput>;

export const Message = z.object({
  id: responseField.id,
  threadId: responseField.id,
  senderId: responseField.id,
  body: z.string(),
  sentAt: responseField.instant,
});
export type Message = z.output<typeof Message>;
