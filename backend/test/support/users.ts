import { randomUUID } from 'node:crypto';
import { decodeJwt } from 'jose';
import { getLocalDate } from '../../app/time-zones';
import { ApiClient } from './client';

export const PASSWORD = 'a long walk';

const DEFAULT_PROFILES = {
  senior: { displayName: 'Edith Clarke', birthYear: 1945, diagnosisStage: 'undiagnosed' },
  formal: { displayName: 'Nora Quinn', org: 'Riverside Home Care' },
  informal: { displayName: 'Tom Clarke' },
};

/** A client with an account and the fields of `GET /me`. It logs in again when its token has expired. */
class TestUser extends ApiClient {
  async getAccessToken() {
    const isExpired = decodeJwt(this.tokens.accessToken).exp * 1000 < Date.parse(this.server.getNow()) + 5000;
    if (isExpired) this.tokens = await this.logIn();
    return this.tokens.accessToken;
  }

  /** Returns the tokens of a new session. */
  logIn = () => new ApiClient(this.server).post('/auth/login', { email: this.email, password: PASSWORD });

  get sessionId() {
    return decodeJwt(this.tokens.accessToken).sid;
  }

  get today() {
    return getLocalDate(this.server.getNow(), this.timeZone);
  }

  async confirmEmail() {
    await this.post('/me/confirm-email', { code: extractCode(await this.server.waitForMail(this.email)) });
  }

  assignCaregiver = (formal) => this.put(`/assignments/${randomUUID()}`, { inviteCode: formal.inviteCode });
  grantScopes = (informal, scopes) =>
    this.put(`/grants/${randomUUID()}`, { inviteCode: informal.inviteCode, scopes });
}

export function extractCode(mail) {
  return mail.text.match(/\b\d{6}\b/)[0];
}

export async function createUser(
  server,
  role,
  { email = `${role}-${randomUUID().slice(0, 8)}@example.com`, ...profile } = {},
) {
  const user = new TestUser(
    server,
    await new ApiClient(server).post('/auth/register', { email, password: PASSWORD, role }),
  );
  return Object.assign(
    user,
    await user.patch('/me', { timeZone: 'UTC', ...DEFAULT_PROFILES[role], ...profile }),
  );
}
