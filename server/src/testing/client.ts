import { randomBytes } from 'node:crypto';
import { readCredential } from '@companion/core/pass/credential';
import { presentCode } from '@companion/core/pass/present';
import { nodePublicKey, nodeSigner } from '../documents/nodeSignatures';

export interface Reply {
  status: number;
  headers: Headers;
  /** Parsed JSON, or a Buffer for any other content. */
  body: any;
}

type HeaderValues = Record<string, string>;

/** Calls the API over HTTP, in English. A Buffer is sent as it is, anything else as JSON. */
export class Client {
  constructor(readonly url: string) {}

  async request(method: string, path: string, body?: unknown, headers: HeaderValues = {}) {
    const response = await fetch(`${this.url}/api${path}`, {
      method,
      headers: {
        'accept-language': 'en',
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: body === undefined || Buffer.isBuffer(body) ? body : JSON.stringify(body),
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    const content = isJson ? await response.json() : Buffer.from(await response.arrayBuffer());
    return { status: response.status, headers: response.headers, body: content } as Reply;
  }

  get = (path: string, headers?: HeaderValues) => this.request('GET', path, undefined, headers);
  post = (path: string, body?: unknown, headers?: HeaderValues) =>
    this.request('POST', path, body, headers);
  put = (path: string, body?: unknown) => this.request('PUT', path, body);
  patch = (path: string, body?: unknown) => this.request('PATCH', path, body);
  delete = (path: string) => this.request('DELETE', path);
}

/** A signed-in device. Like the app, it refreshes once when it gets a 401. */
export class Member extends Client {
  constructor(
    url: string,
    public tokens: { accessToken: string; refreshToken: string },
    readonly deviceSeed: Buffer,
  ) {
    super(url);
  }

  get authorization() {
    return `Bearer ${this.tokens.accessToken}`;
  }

  /** The same sign-in, talking to another server process. */
  via(url: string) {
    return new Member(url, this.tokens, this.deviceSeed);
  }

  override async request(method: string, path: string, body?: unknown, headers?: HeaderValues) {
    const send = () =>
      super.request(method, path, body, { authorization: this.authorization, ...headers });
    const reply = await send();
    if (reply.status !== 401) return reply;
    const { refreshToken } = this.tokens;
    const refreshed = await super.request('POST', '/auth/refresh', { refreshToken });
    if (refreshed.status !== 200) return reply;
    this.tokens = refreshed.body;
    return send();
  }

  private async fetchCredential(kind: string) {
    const { status, body } = await this.get(`/qr-token?kind=${kind}`);
    if (status !== 200) throw new Error(`/qr-token answered ${status}`);
    return Buffer.from(body.credential, 'base64url');
  }

  async fetchClaims(kind = 'document') {
    return readCredential(await this.fetchCredential(kind)).claims;
  }

  /** Fetches a credential, and gives the code that this device would show at any later time. */
  async fetchPass(kind = 'document') {
    const credential = await this.fetchCredential(kind);
    return (now = new Date()) => presentCode(credential, now, nodeSigner(this.deviceSeed));
  }

  /** Opens the event stream. `next()` gives `{ event, data }`, or null once the stream has ended. */
  async openEvents() {
    const stop = new AbortController();
    const response = await fetch(`${this.url}/api/events`, {
      headers: { authorization: this.authorization },
      signal: stop.signal,
    });
    if (response.status !== 200) throw new Error(`/events answered ${response.status}`);
    const reader = response.body!.pipeThrough(new TextDecoderStream()).getReader();
    let text = '';
    async function next(): Promise<{ event: string; data: any } | null> {
      for (;;) {
        const found = /event: (.*)\ndata: (.*)\n\n/.exec(text);
        if (found) {
          text = text.slice(found.index + found[0].length);
          return { event: found[1], data: JSON.parse(found[2]) };
        }
        const { done, value } = await reader.read();
        if (done) return null;
        text += value;
      }
    }
    await next();
    return { next, close: () => stop.abort() };
  }
}

export function newDeviceKey() {
  const seed = randomBytes(32);
  return { seed, devicePublicKey: Buffer.from(nodePublicKey(seed)).toString('base64url') };
}

/** Signs a new device in. `readCode` fetches the mailed code; by default, from the demo mailbox. */
export async function signInAt(
  url: string,
  pair: { serviceNumber: string; email: string },
  readCode?: (email: string) => Promise<string | undefined>,
) {
  const client = new Client(url);
  const asked = await client.post('/auth/code', pair);
  if (asked.status !== 204) throw new Error(`/auth/code answered ${asked.status}`);
  const code = readCode
    ? await readCode(pair.email)
    : (await client.get(`/demo/mailbox?email=${encodeURIComponent(pair.email)}`)).body.code;
  const { seed, devicePublicKey } = newDeviceKey();
  const { status, body } = await client.post('/auth/verify', { ...pair, code, devicePublicKey });
  if (status !== 200) throw new Error(`/auth/verify answered ${status}`);
  return new Member(url, body, seed);
}
