import { PASSWORD } from '../support/users';

export default function createAccountCases({ allUsers: allowed, senior }) {
  return {
    'GET /health': 'public',
    'POST /auth/register': 'public',
    'POST /auth/login': 'public',
    'POST /auth/code': 'public',
    'POST /auth/code/verify': 'public',
    'POST /auth/refresh': 'public',
    'POST /auth/logout': 'public',
    'GET /me': { allowed },
    'PATCH /me': {
      body: { displayName: 'Edith', birthYear: 1945, phone: '020 7946 0000', timeZone: 'UTC' },
      allowed,
    },
    'POST /me/confirm-email': { body: { code: '123456' }, allowed },
    'POST /me/confirm-email/resend': { allowed },
    'PUT /me/email': { body: { email: senior.email, password: PASSWORD }, allowed },
    'PUT /me/password': { body: { password: PASSWORD, currentPassword: PASSWORD }, allowed },
    'POST /me/invite-code': { allowed },
    'GET /me/notifications': { allowed },
    'PATCH /me/notifications': { body: { reportMail: true }, allowed },
    'PUT /me/device-token': { body: { token: 'abc', platform: 'ios' }, allowed },
    'DELETE /account': { allowed },
  };
}
