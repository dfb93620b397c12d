import type { Message } from '../api/chat';

/** Returns the messages of both lists in thread order, each once. */
export function mergeMessages(known: readonly Message[], received: readonly Message[]): Message[] {
  const messagesById = new Map([...known, ...received].map((message) => [message.id, message]));
  return [...messagesById.values()].sort((first, second) => first.sequence - second.sequence);
}

/**
 * Returns the id to pass as `after` when catching up: the last of `messages` with no gap before it. After a
 * reconnect, a live message can arrive before the missed ones.
 */
export function findCatchUpId(messages: readonly Message[]): string | undefined {
  return messages.findLast(({ sequence }, index) => sequence === index + 1)?.id;
}
