import { once } from 'node:events';
import WebSocket from 'ws';
import { waitUntil } from './wait';

/** `request` returns any response. `get`, `put` and the other verbs return the body, and throw on an error status. */
export class ApiClient {
  constructor(server, tokens = undefined) {
    this.server = server;
    this.tokens = tokens;
  }

  async getAccessToken() {
    return this.tokens?.accessToken;
  }

  async request(method, path, body = undefined) {
    const token = await this.getAccessToken();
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

  async requestOrThrow(method, path, body = undefined) {
    const response = await this.request(method, path, body);
    if (response.status >= 300)
      throw new Error(`${method} ${path} returned ${response.status}: ${JSON.stringify(response.body)}`);
    return response.body;
  }

  get = (path) => this.requestOrThrow('GET', path);
  put = (path, body) => this.requestOrThrow('PUT', path, body);
  post = (path, body = undefined) => this.requestOrThrow('POST', path, body);
  patch = (path, body) => this.requestOrThrow('PATCH', path, body);
  delete = (path) => this.requestOrThrow('DELETE', path);

  /** `waitForFrame` returns the data of the first matching frame, and removes that frame from `frames`. */
  async openSocket() {
    const webSocket = new WebSocket(
      `${this.server.url.replace('http', 'ws')}/ws?token=${await this.getAccessToken()}`,
    );
    const frames = [];
    webSocket.on('message', (text) => frames.push(JSON.parse(text)));
    const closeCode = new Promise((resolve) => webSocket.on('close', resolve));
    await once(webSocket, 'open');
    const takeFrame = (type, predicate) => {
      const index = frames.findIndex((frame) => frame.type === type && predicate(frame.data));
      return index >= 0 && frames.splice(index, 1)[0].data;
    };
    return {
      webSocket,
      frames,
      waitForClose: () => closeCode,
      sendFrame: (type, data = {}) => webSocket.send(JSON.stringify({ type, data })),
      waitForFrame: (type, predicate = (_data) => true) =>
        waitUntil(`a ${type} frame`, () => takeFrame(type, predicate)),
    };
  }
}
