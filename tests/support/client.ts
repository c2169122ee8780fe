export interface Reply {
  status: number;
  headers: Headers;
  bytes: Buffer;
  body: any;
}

/** Calls one part of the API over HTTP. The verbs give the body, and throw on a refusal. */
export class Client {
  base: string;
  token: string | undefined;

  constructor(base: string, token?: string) {
    this.base = base;
    this.token = token;
  }

  /** Gives the whole reply, whatever its status. */
  async send(
    method: string,
    path: string,
    body?: unknown,
    headers: Record<string, string> = {},
  ): Promise<Reply> {
    const isJson =
      body !== undefined &&
      !(body instanceof FormData || body instanceof Uint8Array);
    const reply = await fetch(this.base + path, {
      method,
      redirect: 'manual',
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : (body as FormData),
    });
    const bytes = Buffer.from(await reply.arrayBuffer());
    const answersJson = reply.headers.get('content-type')?.includes('json');
    return {
      status: reply.status,
      headers: reply.headers,
      bytes,
      body: answersJson ? JSON.parse(String(bytes)) : undefined,
    };
  }

  /** `'404 NOT_FOUND'`, or just the status when the call succeeds. */
  async outcome(method: string, path: string, body?: unknown) {
    const reply = await this.send(method, path, body);
    return reply.status < 400
      ? `${reply.status}`
      : `${reply.status} ${reply.body?.code}`;
  }

  async call(method: string, path: string, body?: unknown) {
    const reply = await this.send(method, path, body);
    if (reply.status >= 300)
      throw new Error(`${method} ${path} gave ${reply.status} ${reply.bytes}`);
    return reply.body;
  }

  get = (path: string) => this.call('GET', path);
  post = (path: string, body: unknown = {}) => this.call('POST', path, body);
  put = (path: string, body: unknown) => this.call('PUT', path, body);
  patch = (path: string, body: unknown) => this.call('PATCH', path, body);
  delete = (path: string) => this.call('DELETE', path);

  /** Every item of a list, page by page. */
  async all(path: string, limit = 200): Promise<any[]> {
    const first = `${path}${path.includes('?') ? '&' : '?'}limit=${limit}`;
    let page = await this.get(first);
    const items = [...page.items];
    while (page.next) {
      page = await this.get(`${first}&cursor=${page.next}`);
      items.push(...page.items);
    }
    return items;
  }
}
