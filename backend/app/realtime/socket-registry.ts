import type { WebSocket } from '@fastify/websocket';
import type { ClientFrames, ServerFrame, ServerFrames } from '@keenwell/domain/api/frames';
import type { FastifyBaseLogger } from 'fastify';
import * as z from 'zod';
import { type Context, readAsUser, runAsUser, type UserTransaction } from '../context';
import { ValidationError } from '../errors';
import { toHttpError } from '../http/error-mapping';
import type { VerifiedToken } from '../services/accounts/access-tokens';
import { Connection } from './connection';
import type { Notification, RecordFrameType } from './notifications';

const IncomingFrame = z.object({
  type: z.string(),
  data: z.looseObject({ id: z.string().optional() }).nullish(),
});

/** The sockets of this process. Routers register the loaders and handlers of their own frame types. */
export class SocketRegistry {
  readonly #context: Context;
  readonly #log: FastifyBaseLogger;
  readonly #connectionsByUserId = new Map<string, Set<Connection>>();
  readonly #loaders = new Map<string, (tx: UserTransaction, id: string) => Promise<unknown>>();
  readonly #handlers = new Map<string, (connection: Connection, data: unknown) => Promise<unknown>>();
  #isListening = false;

  constructor(context: Context, log: FastifyBaseLogger) {
    this.#context = context;
    this.#log = log;
  }

  /** `loadRecord` runs as the recipient. If it returns `undefined`, they have lost access and get no frame. */
  registerLoader<Type extends RecordFrameType>(
    type: Type,
    loadRecord: (tx: UserTransaction, id: string) => Promise<ServerFrames[Type] | undefined>,
  ) {
    this.#loaders.set(type, loadRecord);
  }

  registerHandler<Data>(
    type: keyof ClientFrames,
    schema: z.ZodType<Data>,
    service: (tx: UserTransaction, data: Data) => Promise<unknown>,
  ) {
    this.#handlers.set(type, ({ user }, data) => {
      const input = schema.parse(data);
      return runAsUser(this.#context, user, (tx) => service(tx, input));
    });
  }

  addSocket(socket: WebSocket, { user, expiresAt }: VerifiedToken): void {
    const connection = new Connection(socket, user);
    const userConnections = this.#connectionsByUserId.get(user.id) ?? new Set();
    this.#connectionsByUserId.set(user.id, userConnections.add(connection));
    const expiryTimer = setTimeout(
      () => connection.closeAsUnauthorized(),
      Date.parse(expiresAt) - Date.parse(this.#context.getNow()),
    );
    socket.on('message', (bytes: Buffer) =>
      connection.enqueueTask('incoming', () => this.#handleFrame(connection, bytes.toString())),
    );
    socket.on('close', () => {
      clearTimeout(expiryTimer);
      userConnections.delete(connection);
      if (userConnections.size === 0) this.#connectionsByUserId.delete(user.id);
    });
  }

  handleNotification(userId: string, notification: Notification): void {
    for (const connection of this.#connectionsByUserId.get(userId) ?? []) {
      if (notification.type !== 'session:ended')
        this.#enqueueFrame(connection, () => this.#buildFrame(connection, notification));
      else if (notification.data.sessionId === connection.user.sessionId) connection.closeAsUnauthorized();
    }
  }

  setListening(isListening: boolean): void {
    if (isListening === this.#isListening) return;
    this.#isListening = isListening;
    for (const connection of [...this.#connectionsByUserId.values()].flatMap((connections) => [
      ...connections,
    ])) {
      connection.sendFrame({ type: 'pong', data: { live: isListening } });
      if (!isListening) continue;
      // The transaction re-checks the session, because a `session:ended` notification may have been lost.
      this.#enqueueFrame(connection, () =>
        readAsUser(this.#context, connection.user, () => Promise.resolve({ type: 'resync', data: {} })),
      );
    }
  }

  #enqueueFrame(connection: Connection, buildFrame: () => Promise<ServerFrame | undefined>): void {
    connection.enqueueTask('outgoing', async () => {
      try {
        const frame = await buildFrame();
        if (frame) connection.sendFrame(frame);
      } catch (error) {
        if (toHttpError(error, this.#log).status === 401) connection.closeAsUnauthorized();
        else connection.closeForReconnect();
      }
    });
  }

  async #buildFrame({ user }: Connection, { type, data }: Notification): Promise<ServerFrame | undefined> {
    const loadRecord = this.#loaders.get(type);
    const frameData =
      loadRecord && 'id' in data
        ? await readAsUser(this.#context, user, (tx) => loadRecord(tx, data.id))
        : data;
    return frameData ? ({ type, data: frameData } as ServerFrame) : undefined;
  }

  async #handleFrame(connection: Connection, text: string): Promise<void> {
    let id: string | undefined;
    try {
      const { type, data } = IncomingFrame.parse(parseJson(text));
      id = data?.id;
      const handler = this.#handlers.get(type);
      if (type === 'ping') connection.sendFrame({ type: 'pong', data: { live: this.#isListening } });
      else if (handler) await handler(connection, data);
      else throw new ValidationError('type', '`type` is not a known frame type.');
    } catch (error) {
      const { status, body } = toHttpError(error, this.#log);
      if (status === 401) connection.closeAsUnauthorized();
      else connection.sendFrame({ type: 'error', data: { ...body, id } });
    }
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new ValidationError('', 'A frame must be valid JSON.');
  }
}
