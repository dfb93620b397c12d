import {
  Credentials,
  DeviceToken,
  EmailConfirmation,
  NotificationSettings,
  PasswordChange,
  ProfileChange,
  User,
} from '@keenwell/domain/api/accounts';
import { OkResponse } from '@keenwell/domain/api/common';
import { type App, createOkResponse } from '../http/router';
import { deleteAccount } from '../services/accounts/deletion';
import { changeEmail, confirmEmail, resendConfirmation } from '../services/accounts/email-address';
import { replaceInviteCode } from '../services/accounts/invite-codes';
import {
  getNotificationSettings,
  registerDevice,
  updateNotificationSettings,
} from '../services/accounts/notifications';
import { changePassword } from '../services/accounts/passwords';
import { getProfile, updateProfile } from '../services/accounts/profile';

export default function registerAccountRoutes(app: App) {
  app.get('/me', {
    schema: { summary: 'Get the signed-in user', response: { 200: User } },
    handler: (request) => request.callService(getProfile),
  });

  app.patch('/me', {
    schema: { summary: 'Update the profile', body: ProfileChange, response: { 200: User } },
    handler: (request) => request.callService(updateProfile, request.body),
  });

  app.post('/me/confirm-email', {
    schema: {
      summary: 'Confirm the address with its code',
      body: EmailConfirmation,
      response: { 200: User },
    },
    handler: (request) => request.callService(confirmEmail, request.body.code),
  });

  app.post('/me/confirm-email/resend', {
    schema: { summary: 'Send a new confirmation code', response: { 200: OkResponse } },
    handler: (request) => request.callService(resendConfirmation).then(createOkResponse),
  });

  app.put('/me/email', {
    schema: { summary: 'Change the e-mail address', body: Credentials, response: { 200: User } },
    handler: (request) => request.callService(changeEmail, request.body),
  });

  app.put('/me/password', {
    schema: {
      summary: 'Set a password and end the other sessions',
      body: PasswordChange,
      response: { 200: OkResponse },
    },
    handler: (request) => request.callService(changePassword, request.body).then(createOkResponse),
  });

  app.post('/me/invite-code', {
    schema: { summary: 'Replace the invite code', response: { 200: User } },
    handler: (request) => request.callService(replaceInviteCode),
  });

  app.get('/me/notifications', {
    schema: { summary: 'Get the notification settings', response: { 200: NotificationSettings } },
    handler: (request) => request.callService(getNotificationSettings),
  });

  app.patch('/me/notifications', {
    schema: {
      summary: 'Update the notification settings',
      body: NotificationSettings.partial(),
      response: { 200: NotificationSettings },
    },
    handler: (request) => request.callService(updateNotificationSettings, request.body),
  });

  app.put('/me/device-token', {
    schema: {
      summary: 'Register a device token with the push gateway, if there is one',
      body: DeviceToken,
      response: { 200: OkResponse },
    },
    handler: (request) => request.callService(registerDevice, request.body).then(createOkResponse),
  });

  app.delete('/account', {
    schema: { summary: 'Delete the account', response: { 200: OkResponse } },
    handler: (request) => request.callService(deleteAccount).then(createOkResponse),
  });
}
