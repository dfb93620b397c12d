import * as z from 'zod';
import { LIMITS } from '../limits';
import { createRequiredTextSchema, responseField, uuid } from './common';
import { Listing } from './matching';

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
  sequence: z.number().describe('1 for the first message of a thread, without gaps'),
  body: z.string(),
  sentAt: responseField.instant,
});
export type Message = z.output<typeof Message>;

export const MessageQuery = z.object({
  after: uuid.optional().describe('The id of the last message that the client has'),
  cursor: uuid.optional().describe('The `nextCursor` of the previous page'),
});
export type MessageQuery = z.output<typeof MessageQuery>;

export const ThreadReference = z.object({ threadId: responseField.id });

export const Thread = ThreadReference.extend({
  listingId: responseField.id,
  memberIds: z.array(responseField.id),
  listing: Listing,
  partnerName: z.string(),
  lastMessage: z.string().nullable(),
  unreadCount: z.number(),
  updatedAt: responseField.instant,
});
export type Thread = z.output<typeof Thread>;

export const ThreadReadInput = z.object({
  sequence: z.int32().min(0).describe('The last message that the user has seen'),
});
