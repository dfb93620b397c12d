import { randomUUID } from 'node:crypto';
import type { Context } from '@keenwell/backend/app/context';
import { migrateDatabase } from '@keenwell/backend/app/database/migrate';
import { findAccount } from '@keenwell/backend/app/services/accounts/login';
import { saveGrant } from '@keenwell/backend/app/services/sharing/links';
import { callService, createDemoUser, DEMO_LOGINS, rewindClock } from './accounts';
import { seedCommunity } from './community';
import { createSeniorWithHistory } from './history';
import { DEMO_SENIORS } from './seniors';

const DEMO_EMAILS = [...Object.values(DEMO_LOGINS), ...DEMO_SENIORS.map(({ email }) => email)];

/** Migrates the database, and creates the demo data unless it exists. Call it before the job worker starts. */
export async function seedDemoData(context: Context): Promise<void> {
  const { system: db, systemPool } = context.database;
  await migrateDatabase(systemPool);
  // The moderator is created last. Without one, any demo accounts are left over from an interrupted run.
  if (await findAccount(context, DEMO_LOGINS.moderator)) return;
  await db
    .deleteFrom('users')
    .where('id', 'in', db.selectFrom('credentials').select('userId').where('email', 'in', DEMO_EMAILS))
    .execute();

  const nurse = await createDemoUser(context, 'formal', DEMO_LOGINS.formal, {
    displayName: 'Nora Quinn',
    org: 'Riverside Home Care',
  });
  const family = await createDemoUser(context, 'informal', DEMO_LOGINS.informal, {
    displayName: 'Tom Clarke',
  });
  const [firstSenior] = await Promise.all(
    DEMO_SENIORS.map((senior) => createSeniorWithHistory(context, senior, nurse)),
  );
  if (firstSenior)
    await callService(context, firstSenior, saveGrant, randomUUID(), {
      inviteCode: family.inviteCode,
      scopes: ['activity', 'games', 'goals'],
    });

  // Drops the mails and pushes that the replayed history queued.
  await systemPool.query(
    `select graphile_worker.remove_job(key) from graphile_worker.jobs, credentials where email = any ($1) and strpos(key, user_id::text) > 0`,
    [DEMO_EMAILS],
  );
  await seedCommunity(rewindClock(context, 2), family);
}
