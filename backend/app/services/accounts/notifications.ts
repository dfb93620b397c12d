import type { DeviceToken, NotificationSettings } from '@keenwell/domain/api/accounts';
import type { Call, Context } from '../../context';
import type { Mail } from '../../gateways/mailer';

export function readNotificationSettings({ db, user }: Call): Promise<NotificationSettings> {
  return db
    .selectFrom('notificationSettings')
    .selectAll()
    .where('userId', '=', user.id)
    .executeTakeFirstOrThrow();
}

export function changeNotificationSettings(
  { db, user }: Call,
  change: Partial<NotificationSettings>,
): Promise<NotificationSettings> {
  return db
    .updateTable('notificationSettings')
    .set({ ...change, userId: user.id })
    .where('userId', '=', user.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function registerDevice({ context, user }: Call, device: DeviceToken): Promise<void> {
  await context.gateways.push?.register({ ...device, userId: user.id, sessionId: user.sessionId });
}

/** For jobs. Sends nothing to an unconfirmed address, or to someone who has turned this kind of mail off. */
export async function mailUser(
  context: Context,
  userId: string,
  kind: 'reportMail' | 'alertMail',
  mail: Omit<Mail, 'to'>,
): Promise<void> {
  const recipient = await context.database.system
    .selectFrom('credentials')
    .innerJoin('notificationSettings', 'notificationSettings.userId', 'credentials.userId')
    .select('email')
    .where('credentials.userId', '=', userId)
    .where('emailConfirmed', '=', true)
    .where(kind, '=', true)
    .executeTakeFirst();
  if (recipient) await context.gateways.mailer.send({ ...mail, to: recipient.email });
}
