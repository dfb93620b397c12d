import type { WebSocket } from '@fastify/websocket';
import type { ClientFrames, ServerFrame, ServerFrames } from '@keenwell/domain/api/frames';
import type { FastifyBaseLogger } from 'fastify';
import * as z from 'zod';
import { asUser, type Call, type Context } from '../context';
import { toRefusal } from '../http/errors';
import { invalid } from '../refusals';
import type { Bearer } from '../services/accounts/access-tokens';
import { Connection } from './connection';
import type { RelayedType, Signal } from './notify';

const Envelope = z.object({ type: z.string(), data: z.looseObject({ id: z.string().optional() }).nullish() });

/** This process's sockets. Routers say how their own frames are read and received. */
export class Hub {
  readonly #context: Context;
  readonly #log: FastifyBaseLogger;
  readonly #connections = new Map<string, Set<Connection>>();
  readonly #relays = new Map<string, (call: Call, id: string) => Promise<unknown>>();
  readonly #receivers = new Map<string, (connection: Connection, data: unknown) => Promise<unknown>>();
  #listening = false;

  constructor(context: Context, log: FastifyBaseLogger) {
    this.#context = context;
    this.#log = log;
  }

  /** `read` runs as the recipient. Where it finds nothing, they have lost access and get no frame. */
  relay<Type extends RelayedType>(
    type: Type,
    read: (call: Call, id: string) => Promise<ServerFrames[Type] | undefined>,
  ) {
    this.#relays.set(type, read);
  }

  receive<Data>(
    type: keyof ClientFrames,
    schema: z.ZodType<Data>,
    service: (call: Call, data: Data) => Promise<unknown>,
  ) {
    this.#receivers.set(type, ({ user }, data) => {
      const input = schema.parse(data);
      return asUser(this.#context, user, (call) => service(call, input));
    });
  }

  admit(socket: WebSocket, { user, expiresAt }: Bearer): void {
    const connection = new Connection(socket, user);
    const own = this.#connections.get(user.id) ?? new Set();
    this.#connections.set(user.id, own.add(connection));
    const expiry = setTimeout(
      () => connection.signOut(),
      Date.parse(expiresAt) - Date.parse(this.#context.clock()),
    );
    socket.on('message', (bytes: Buffer) =>
      connection.inTurn('incoming', () => this.#answer(connection, bytes.toString())),
    );
    socket.on('close', () => {
      clearTimeout(expiry);
      own.delete(connection);
      if (own.size === 0) this.#connections.delete(user.id);
    });
  }

  signal(userId: string, signal: Signal): void {
    for (const connection of this.#connections.get(userId) ?? []) {
      if (signal.type !== 'session:ended')
        connection.inTurn('outgoing', () => this.#deliver(connection, signal));
      else if (signal.data.sessionId === connection.user.sessionId) connection.signOut();
    }
  }

  setListening(listening: boolean): void {
    if (listening === this.#listening) return;
    this.#listening = listening;
    for (const own of this.#connections.values()) {
      for (const connection of own) {
        if (listening) connection.send({ type: 'resync', data: {} });
        connection.send({ type: 'pong', data: { live: listening } });
      }
    }
  }

  async #deliver(connection: Connection, { type, data }: Signal): Promise<void> {
    const read = this.#relays.get(type);
    try {
      const content =
        read && 'id' in data
          ? await asUser(this.#context, connection.user, (call) => read(call, data.id))
          : data;
      if (content) connection.send({ type, data: content } as ServerFrame);
    } catch (error) {
      if (toRefusal(error, this.#log).status === 401) connection.signOut();
      else connection.askToReconnect();
    }
  }

  async #answer(connection: Connection, text: string): Promise<void> {
    let id: string | undefined;
    try {
      const { type, data } = Envelope.parse(parseJson(text));
      id = data?.id;
      const receiver = this.#receivers.get(type);
      if (type === 'ping') connection.send({ type: 'pong', data: { live: this.#listening } });
      else if (receiver) await receiver(connection, data);
      else throw invalid('type', 'The server does not know this kind of frame.');
    } catch (error) {
      const { status, problem } = toRefusal(error, this.#log);
      if (status === 401) connection.signOut();
      else connection.send({ type: 'error', data: { ...problem, id } });
    }
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw invalid('', 'A frame must be JSON.');
  }
}
