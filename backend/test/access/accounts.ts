export default function accounts({ everyone }) {
  return {
    'GET /health': 'anyone',
    'POST /auth/register': 'anyone',
    'POST /auth/login': 'anyone',
    'POST /auth/refresh': 'anyone',
    'POST /auth/logout': 'anyone',
    'GET /me': { allowed: everyone },
    'PATCH /me': { body: {}, allowed: everyone },
    'POST /me/confirm-email': { body: { code: '123456' }, allowed: everyone },
    'POST /me/confirm-email/resend': { allowed: everyone },
    'GET /me/notifications': { allowed: everyone },
    'PATCH /me/notifications': { body: {}, allowed: everyone },
    'PUT /me/device-token': { body: { token: 'abc', platform: 'ios' }, allowed: everyone },
  };
}
