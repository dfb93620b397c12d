import type { Scope } from '../vocabulary';
import type { CaseloadRow } from './caseload';
import type { Message, MessageInput } from './chat';
import type { Problem } from './common';

/** The close code for a bad or expired token, and for a sign-in that has ended. */
export const CLOSE_SIGNED_OUT = 4401;

/** A kind of record about one senior. */
export type Topic = Scope | 'reports' | 'links';

export interface PushPayload {
  title: string;
  body: string;
  reportId: string;
}

export interface ServerFrames {
  'status:changed': CaseloadRow;
  'access:changed': { seniorId: string };
  'report:new': { id: string };
  'message:new': Message;
  /** To a senior or their family: fetch this topic again. */
  'data:changed': { seniorId: string; topic: Topic };
  /** An in-app notice, raised by a push gateway that delivers over the socket. */
  notice: PushPayload;
  /** A frame was refused. `id` is that of its data, where it had one. */
  error: Problem & { id?: string };
  /** `live` is false while the server cannot hear the database. */
  pong: { live: boolean };
  resync: Record<string, never>;
}

export interface ClientFrames {
  'message:send': MessageInput;
  ping: Record<string, never>;
}

type FrameOf<Frames> = { [Type in keyof Frames]: { type: Type; data: Frames[Type] } }[keyof Frames];
export type ServerFrame = FrameOf<ServerFrames>;
export type ClientFrame = FrameOf<ClientFrames>;
