import type {
  Credentials,
  NotificationSettings,
  PasswordChange,
  ProfileChange,
  User,
} from '@keenwell/domain/api/accounts';
import { api } from '../api';

export const accountApi = api.injectEndpoints({
  endpoints: (build) => ({
    getMe: build.query<User, void>({ query: () => ({ path: '/me' }), providesTags: ['Me'] }),
    updateProfile: build.mutation<User, ProfileChange>({
      query: (body) => ({ method: 'PATCH', path: '/me', body }),
      invalidatesTags: ['Me'],
    }),
    confirmEmail: build.mutation<User, { code: string }>({
      query: (body) => ({ method: 'POST', path: '/me/confirm-email', body }),
      invalidatesTags: ['Me'],
    }),
    resendConfirmation: build.mutation<unknown, void>({
      query: () => ({ method: 'POST', path: '/me/confirm-email/resend' }),
    }),
    changeEmail: build.mutation<User, Credentials>({
      query: (body) => ({ method: 'PUT', path: '/me/email', body }),
      invalidatesTags: ['Me'],
    }),
    changePassword: build.mutation<unknown, PasswordChange>({
      query: (body) => ({ method: 'PUT', path: '/me/password', body }),
    }),
    replaceInviteCode: build.mutation<User, void>({
      query: () => ({ method: 'POST', path: '/me/invite-code' }),
      invalidatesTags: ['Me'],
    }),
    getNotificationSettings: build.query<NotificationSettings, void>({
      query: () => ({ path: '/me/notifications' }),
      providesTags: ['Me'],
    }),
    updateNotificationSettings: build.mutation<NotificationSettings, Partial<NotificationSettings>>({
      query: (body) => ({ method: 'PATCH', path: '/me/notifications', body }),
      invalidatesTags: ['Me'],
    }),
  }),
});
