import type { DeviceToken, NotificationSettings } from '@keenwell/domain/api/accounts';
import type { PushPayload } from '@keenwell/domain/api/frames';
import type { Context, UserTransaction } from '../../context';
import type { Mail } from '../../gateways/mailer';

export function getNotificationSettings({ db, user }: UserTransaction): Promise<NotificationSettings> {
  return db
    .selectFrom('notificationSettings')
    .selectAll()
    .where('userId', '=', user.id)
    .executeTakeFirstOrThrow();
}

export function updateNotificationSettings(
  { db, user }: UserTransaction,
  changes: Partial<NotificationSettings>,
): Promise<NotificationSettings> {
  return db
    .updateTable('notificationSettings')
    .set({ ...changes, userId: user.id })
    .where('userId', '=', user.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function registerDevice({ context, user }: UserTransaction, device: DeviceToken): Promise<void> {
  await context.gateways.push?.register({ ...device, userId: user.id, sessionId: user.sessionId });
}

/** Sends nothing if the address is unconfirmed or the user has disabled `setting`. */
export async function sendNotificationMail(
  context: Context,
  userId: string,
  setting: 'reportMail' | 'alertMail',
  mail: Omit<Mail, 'to'>,
): Promise<void> {
  const recipient = await context.database.system
    .selectFrom('credentials')
    .innerJoin('notificationSettings', 'notificationSettings.userId', 'credentials.userId')
    .select('email')
    .where('credentials.userId', '=', userId)
    .where('emailConfirmed', '=', true)
    .where(setting, '=', true)
    .executeTakeFirst();
  if (recipient) await context.gateways.mailer.send({ ...mail, to: recipient.email });
}

/** Sends nothing if the user has disabled `reportNotice`. */
export async function sendReportNotice(
  { database, gateways }: Context,
  userId: string,
  payload: PushPayload,
): Promise<void> {
  const settings = await database.system
    .selectFrom('notificationSettings')
    .select('reportNotice')
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (settings?.reportNotice) await gateways.push?.notify(userId, payload);
}
