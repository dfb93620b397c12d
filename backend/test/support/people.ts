import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { decodeJwt } from 'jose';
import WebSocket from 'ws';
import { dateAt } from '../../app/zones';
import { until } from './until';

export const PASSWORD = 'a long walk';

const PROFILES = {
  senior: { displayName: 'Edith Clarke', birthYear: 1945, diagnosisStage: 'undiagnosed' },
  formal: { displayName: 'Nora Quinn', org: 'Riverside Home Care' },
  informal: { displayName: 'Tom Clarke' },
};

/** Calls the API over HTTP. `send` gives any answer; `get`, `put` and the rest give the body, and throw on a refusal. */
export class Client {
  constructor(server, tokens = undefined) {
    this.server = server;
    this.tokens = tokens;
  }

  async accessToken() {
    return this.tokens?.accessToken;
  }

  async send(method, path, body = undefined) {
    const token = await this.accessToken();
    const response = await fetch(this.server.url + path, {
      method,
      headers: { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) },
      body: body === undefined ? undefined : JSON.stringify(body),
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
    };
  }

  async succeed(method, path, body = undefined) {
    const answer = await this.send(method, path, body);
    if (answer.status >= 300)
      throw new Error(`${method} ${path}: ${answer.status} ${JSON.stringify(answer.body)}`);
    return answer.body;
  }

  get = (path) => this.succeed('GET', path);
  put = (path, body) => this.succeed('PUT', path, body);
  post = (path, body = undefined) => this.succeed('POST', path, body);
  patch = (path, body) => this.succeed('PATCH', path, body);
  delete = (path) => this.succeed('DELETE', path);

  /** An open socket. `next` waits for a frame of one type and takes it out of `frames`. */
  async connect() {
    const ws = new WebSocket(`${this.server.url.replace('http', 'ws')}/ws?token=${await this.accessToken()}`);
    const frames = [];
    ws.on('message', (text) => frames.push(JSON.parse(text)));
    const closed = new Promise((resolve) => ws.on('close', resolve));
    await once(ws, 'open');
    const take = (type, matches) => {
      const place = frames.findIndex((frame) => frame.type === type && matches(frame.data));
      return place >= 0 && frames.splice(place, 1)[0].data;
    };
    return {
      ws,
      frames,
      closed,
      send: (type, data = {}) => ws.send(JSON.stringify({ type, data })),
      next: (type, matches = (_data) => true) => until(`a ${type} frame`, () => take(type, matches)),
    };
  }
}

/** A client with an account, who signs in again whenever the server's clock has passed their token. */
class Person extends Client {
  async accessToken() {
    if (decodeJwt(this.tokens.accessToken).exp * 1000 < Date.parse(this.server.now()) + 5000)
      this.tokens = await this.logIn();
    return this.tokens.accessToken;
  }

  /** Tokens of a new sign-in. */
  logIn = () => this.server.nobody.post('/auth/login', { email: this.email, password: PASSWORD });

  get actor() {
    return { id: this.id, role: this.role, sessionId: decodeJwt(this.tokens.accessToken).sid };
  }

  get today() {
    return dateAt(this.server.now(), this.timeZone);
  }

  async confirmEmail() {
    await this.post('/me/confirm-email', { code: codeIn(await this.server.mailTo(this.email)) });
  }

  assign = (formal) => this.put(`/assignments/${randomUUID()}`, { inviteCode: formal.inviteCode });
  grant = (informal, scopes) =>
    this.put(`/grants/${randomUUID()}`, { inviteCode: informal.inviteCode, scopes });
}

export const codeIn = (mail) => mail.text.match(/\b\d{6}\b/)[0];

/** The person also carries the fields of `GET /me`. */
export async function signUp(
  server,
  role,
  { email = `${role}-${randomUUID().slice(0, 8)}@example.com`, ...profile },
) {
  const person = new Person(
    server,
    await server.nobody.post('/auth/register', { email, password: PASSWORD, role }),
  );
  return Object.assign(person, await person.patch('/me', { timeZone: 'UTC', ...PROFILES[role], ...profile }));
}
