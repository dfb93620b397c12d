import { randomUUID } from 'node:crypto';
import { findCatchUpId, mergeMessages } from '@keenwell/domain/matching/messages';
import { expect, test } from 'vitest';
import { saveListing } from './support/community-fixtures';
import { startSuiteServer } from './support/suite';
import { waitUntil } from './support/wait';

const server = await startSuiteServer();

async function createThread() {
  const [owner, contact] = [await server.createUser('informal'), await server.createUser('informal')];
  const { threadId } = await contact.post(`/listings/${(await saveListing(owner)).id}/contact`);
  return {
    owner,
    contact,
    threadId,
    buildMessage: (body = 'Hello') => ({ id: randomUUID(), threadId, body }),
  };
}

test('a message reaches both members', async () => {
  const { owner, contact, buildMessage } = await createThread();
  const sockets = [await contact.openSocket(), await owner.openSocket()];
  const message = buildMessage();
  sockets[0].sendFrame('message:send', message);
  for (const socket of sockets)
    expect(await socket.waitForFrame('message:new')).toMatchObject({ ...message, senderId: contact.id });
});

test('a non-member cannot send to a thread', async () => {
  const { buildMessage } = await createThread();
  const socket = await (await server.createUser('informal')).openSocket();
  const message = buildMessage();
  socket.sendFrame('message:send', message);
  expect(await socket.waitForFrame('error')).toMatchObject({ code: 'forbidden', id: message.id });
});

test('a message is unread for its recipient until they mark it read', async () => {
  const { owner, contact, threadId, buildMessage } = await createThread();
  const getUnreadCount = async (user) => (await user.get('/threads')).items[0].unreadCount;
  const socket = await contact.openSocket();
  socket.sendFrame('message:send', buildMessage());
  const { sequence } = await socket.waitForFrame('message:new');
  expect([await getUnreadCount(owner), await getUnreadCount(contact)]).toEqual([1, 0]);
  await owner.put(`/threads/${threadId}/read`, { sequence });
  expect(await getUnreadCount(owner)).toBe(0);
});

test('after a disconnect amid 200 messages from each side, both have all of them once and in the same order', async () => {
  const { owner, contact, threadId, buildMessage } = await createThread();
  const listReceived = (socket) =>
    socket.frames.filter(({ type }) => type === 'message:new').map(({ data }) => data);

  async function chatWithDisconnect(user) {
    const outgoing = Array.from({ length: 200 }, (_, index) => buildMessage(`Message ${index}`));
    const firstSocket = await user.openSocket();
    for (const message of outgoing.slice(0, 120)) firstSocket.sendFrame('message:send', message);
    await waitUntil('30 messages', () => firstSocket.frames.length >= 30);
    firstSocket.webSocket.terminate();

    const known = mergeMessages([], listReceived(firstSocket));
    const secondSocket = await user.openSocket();
    const unacknowledged = outgoing.filter(({ id }) => !known.some((message) => message.id === id));
    for (const message of unacknowledged) secondSocket.sendFrame('message:send', message);
    const after = findCatchUpId(known);
    const missed = await user.get(`/threads/${threadId}/messages${after ? `?after=${after}` : ''}`);
    const mergeAll = () => mergeMessages([...known, ...missed.items], listReceived(secondSocket));
    await waitUntil('400 messages', () => mergeAll().length === 400);
    expect(mergeAll().filter(({ senderId }) => senderId === user.id)).toMatchObject(outgoing);
    return mergeAll();
  }

  const [ownerMessages, contactMessages] = await Promise.all([
    chatWithDisconnect(owner),
    chatWithDisconnect(contact),
  ]);
  expect(ownerMessages).toEqual(contactMessages);
});
