import {
  DeviceToken,
  EmailConfirmation,
  NotificationSettings,
  ProfileChange,
  User,
} from '@keenwell/domain/api/accounts';
import { Done } from '@keenwell/domain/api/common';
import { type App, done } from '../http/router';
import { confirmEmail, resendConfirmation } from '../services/accounts/confirmation';
import {
  changeNotificationSettings,
  readNotificationSettings,
  registerDevice,
} from '../services/accounts/notifications';
import { changeProfile, readProfile } from '../services/accounts/profile';

export default function me(app: App) {
  app.get('/me', { schema: { summary: 'The signed-in user', response: { 200: User } } }, (request) =>
    request.run(readProfile),
  );

  app.patch(
    '/me',
    { schema: { summary: 'Change the profile', body: ProfileChange, response: { 200: User } } },
    (request) => request.run(changeProfile, request.body),
  );

  app.post(
    '/me/confirm-email',
    {
      schema: {
        summary: 'Confirm the address with its mailed code',
        body: EmailConfirmation,
        response: { 200: User },
      },
    },
    (request) => request.run(confirmEmail, request.body.code),
  );

  app.post(
    '/me/confirm-email/resend',
    { schema: { summary: 'Mail a new confirmation code', response: { 200: Done } } },
    (request) => request.run(resendConfirmation).then(done),
  );

  app.get(
    '/me/notifications',
    { schema: { summary: 'The notification switches', response: { 200: NotificationSettings } } },
    (request) => request.run(readNotificationSettings),
  );

  app.patch(
    '/me/notifications',
    {
      schema: {
        summary: 'Set notification switches',
        body: NotificationSettings.partial(),
        response: { 200: NotificationSettings },
      },
    },
    (request) => request.run(changeNotificationSettings, request.body),
  );

  app.put(
    '/me/device-token',
    {
      schema: {
        summary: 'Hand a device token to the push gateway, if there is one',
        body: DeviceToken,
        response: { 200: Done },
      },
    },
    (request) => request.run(registerDevice, request.body).then(done),
  );
}
