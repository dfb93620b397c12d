import type { WebSocket } from '@fastify/websocket';
import { CLOSE_UNAUTHORIZED, type ServerFrame } from '@keenwell/domain/api/frames';
import type { AuthenticatedUser } from '../context';

const MAX_BUFFERED_BYTES = 1024 * 1024;
const MAX_QUEUED_TASKS = 2000;
const CLOSE_TRY_AGAIN_LATER = 1013;

/** An authenticated socket. Terminating it loses no data, because the app reconnects and refetches. */
export class Connection {
  readonly user: AuthenticatedUser;
  readonly #socket: WebSocket;
  readonly #lastTask = { incoming: Promise.resolve(), outgoing: Promise.resolve() };
  #queuedTaskCount = 0;

  constructor(socket: WebSocket, user: AuthenticatedUser) {
    this.#socket = socket;
    this.user = user;
  }

  /** Runs the tasks of each `direction` sequentially, which preserves frame order. `task` must not reject. */
  enqueueTask(direction: 'incoming' | 'outgoing', task: () => Promise<void>): void {
    if (++this.#queuedTaskCount > MAX_QUEUED_TASKS) this.#socket.terminate();
    this.#lastTask[direction] = this.#lastTask[direction].then(async () => {
      // Frames received before the socket closed are still processed.
      if (direction === 'incoming' || this.#socket.readyState === this.#socket.OPEN) await task();
      this.#queuedTaskCount--;
    });
  }

  sendFrame(frame: ServerFrame): void {
    if (this.#socket.bufferedAmount > MAX_BUFFERED_BYTES) this.#socket.terminate();
    else this.#socket.send(JSON.stringify(frame));
  }

  closeAsUnauthorized(): void {
    this.#socket.close(CLOSE_UNAUTHORIZED);
  }

  closeForReconnect(): void {
    this.#socket.close(CLOSE_TRY_AGAIN_LATER);
  }
}
