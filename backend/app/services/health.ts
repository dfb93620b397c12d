import { sql } from 'kysely';
import type { Context } from '../context';

export async function pingDatabase({ database }: Context): Promise<void> {
  await sql`select 1`.execute(database.system);
}
