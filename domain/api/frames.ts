import type { Scope } from '../enums';
import type { CaseloadRow } from './caseload';
import type { Message, MessageInput } from './chat';
import type { ErrorResponse } from './common';

/** WebSocket close code for an invalid or expired token, and for an ended session. */
export const CLOSE_UNAUTHORIZED = 4401;

/** A category of one senior's records. */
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
  /** The listing of one of the user's threads has a new status. */
  'listing:changed': { id: string };
  /** Tells a senior or an informal caregiver to refetch `topic`. */
  'data:changed': { seniorId: string; topic: Topic };
  /** An in-app notice from a push gateway that delivers over the socket. */
  notice: PushPayload;
  /** A client frame was rejected. `id` is that frame's `data.id`, if it had one. */
  error: ErrorResponse & { id?: string };
  /** `live` is false while the server's LISTEN connection is down. */
  pong: { live: boolean };
  resync: Record<string, never>;
}

export interface ClientFrames {
  'message:send': MessageInput;
  ping: Record<string, never>;
}

type FrameUnion<Frames> = { [Type in keyof Frames]: { type: Type; data: Frames[Type] } }[keyof Frames];
export type ServerFrame = FrameUnion<ServerFrames>;
export type ClientFrame = FrameUnion<ClientFrames>;
