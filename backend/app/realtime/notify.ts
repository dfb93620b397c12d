import type { ServerFrames, Topic } from '@keenwell/domain/api/frames';
import type { Scope } from '@keenwell/domain/vocabulary';
import { type RawBuilder, sql } from 'kysely';
import type { Work } from '../context';

export const CHANNEL = 'keenwell';

/** Frames that hold a record travel as its id, and are read again as each recipient. */
export type RelayedType = 'status:changed' | 'message:new';
type PlainType = 'access:changed' | 'report:new' | 'data:changed' | 'notice';

export type Signal =
  | { type: RelayedType; data: { id: string } }
  | { [Type in PlainType]: { type: Type; data: ServerFrames[Type] } }[PlainType]
  /** Closes the sockets of one sign-in. */
  | { type: 'session:ended'; data: { sessionId: string } };

/** A set of user ids, as it would stand after FROM. */
type Audience = RawBuilder<unknown>;

export const toUsers = (...ids: string[]): Audience => sql`unnest(${ids}::uuid[])`;

export const toFormalCaregivers = (seniorId: string): Audience =>
  sql`app.caregivers_of(${seniorId}, 'assignment', null)`;

const toSeniorAndFamily = (seniorId: string, scope: Scope): Audience =>
  sql`(select ${seniorId}::uuid union all select app.caregivers_of(${seniorId}, 'grant', ${scope}))`;

/** Reaches the audience's sockets on every server process, once this transaction commits. */
export async function notify({ db }: Pick<Work, 'db'>, audience: Audience, signal: Signal): Promise<void> {
  await sql`
    select pg_notify(${sql.lit(CHANNEL)}, recipient || ' ' || ${JSON.stringify(signal)})
    from ${audience} as audience (recipient)`.execute(db);
}

/** Tells the senior's own devices, and family who may see the topic, to fetch it again. */
export function notifyTopic(work: Work, seniorId: string, topic: Topic): Promise<void> {
  const audience =
    topic === 'reports' || topic === 'links' ? toUsers(seniorId) : toSeniorAndFamily(seniorId, topic);
  return notify(work, audience, { type: 'data:changed', data: { seniorId, topic } });
}
