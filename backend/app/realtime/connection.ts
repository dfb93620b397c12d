import type { WebSocket } from '@fastify/websocket';
import { CLOSE_SIGNED_OUT, type ServerFrame } from '@keenwell/domain/api/frames';
import type { Actor } from '../context';

const MOST_UNSENT_BYTES = 1024 * 1024;
const MOST_WAITING_STEPS = 2000;
const CLOSE_TRY_AGAIN = 1013;

/** One signed-in socket. An app that loses it reconnects and fetches what it missed, so dropping it loses nothing. */
export class Connection {
  readonly user: Actor;
  readonly #socket: WebSocket;
  readonly #lastStep = { incoming: Promise.resolve(), outgoing: Promise.resolve() };
  #waiting = 0;

  constructor(socket: WebSocket, user: Actor) {
    this.#socket = socket;
    this.user = user;
  }

  /** Runs the steps of one direction one after another, so that frames keep their order. A step must not throw. */
  inTurn(direction: 'incoming' | 'outgoing', step: () => Promise<void>): void {
    if (++this.#waiting > MOST_WAITING_STEPS) this.#socket.terminate();
    this.#lastStep[direction] = this.#lastStep[direction].then(async () => {
      // What a client sent before it left still counts; what we would send to it no longer does.
      if (direction === 'incoming' || this.#socket.readyState === this.#socket.OPEN) await step();
      this.#waiting--;
    });
  }

  send(frame: ServerFrame): void {
    if (this.#socket.bufferedAmount > MOST_UNSENT_BYTES) this.#socket.terminate();
    else this.#socket.send(JSON.stringify(frame));
  }

  signOut(): void {
    this.#socket.close(CLOSE_SIGNED_OUT);
  }

  askToReconnect(): void {
    this.#socket.close(CLOSE_TRY_AGAIN);
  }
}
