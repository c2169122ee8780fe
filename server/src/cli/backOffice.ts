import { errorReply } from '@electricity-bill/domain/core/lists';
import * as z from 'zod';
import { readEnvironment } from '../infra/settings';

const clientSettings = z.object({
  API_URL: z
    .url({
      protocol: /^https?$/,
      error: "must be the server's address, like http://127.0.0.1:4000",
      abort: true,
    })
    .refine(url => !new URL(url).password, 'must hold no password')
    .overwrite(url => url.replace(/(\/v1(\/backoffice)?)?\/*$/, '')),
  BACKOFFICE_KEY: z
    .string("must be the server's back-office key (a sandbox's is: sandbox)")
    .trim()
    .regex(/^[ -~]+$/, 'must be plain ASCII on one line'),
});

/** The server understood a call and turned it down. */
export class Refused extends Error {
  readonly code: string;

  constructor(code: string, message: string) {
    super(`${message} (${code})`);
    this.code = code;
  }
}

export interface Content {
  type: string;
  data: string | Uint8Array;
}

/** Paths lie under `/v1/backoffice`. Every failure is an error that says what to do. */
export interface BackOffice {
  call<Reply>(method: string, path: string, body?: unknown): Promise<Reply>;
  send<Reply>(method: string, path: string, content?: Content): Promise<Reply>;
}

export function asJson(data: string): Content {
  return { type: 'application/json', data };
}

export function openBackOffice(env = process.env): BackOffice {
  const { API_URL, BACKOFFICE_KEY } = readEnvironment(clientSettings, env);

  function unreachable({ message, cause }: Error): never {
    const { code, message: detail } = (cause ?? {}) as NodeJS.ErrnoException;
    throw new Error(
      `No answer from ${API_URL} (${code ?? detail ?? message}). Check API_URL, and that the server is running.`,
    );
  }

  async function send<Reply>(
    method: string,
    path: string,
    content?: Content,
  ): Promise<Reply> {
    const reply = await fetch(`${API_URL}/v1/backoffice${path}`, {
      method,
      redirect: 'error',
      headers: {
        authorization: `Bearer ${BACKOFFICE_KEY}`,
        ...(content && { 'content-type': content.type }),
      },
      body: content?.data,
    }).catch(unreachable);
    const text = await reply.text().catch(unreachable);
    if (reply.status === 401)
      throw new Error(`${API_URL} refused the key. Check BACKOFFICE_KEY.`);
    if (reply.ok && text === '') return undefined as Reply;

    const isJson = reply.headers.get('content-type')?.includes('json');
    const body: unknown = isJson ? JSON.parse(text) : undefined;
    if (reply.ok && isJson) return body as Reply;
    const { data: refusal } = errorReply.safeParse(body);
    if (refusal) throw new Refused(refusal.code, refusal.message);
    throw new Error(
      `${API_URL} answered ${reply.status}, but not as an Electricity Bill server does. Check API_URL, and any proxy in front of it.`,
    );
  }

  return {
    send,
    call: (method, path, body) =>
      send(
        method,
        path,
        body === undefined ? undefined : asJson(JSON.stringify(body)),
      ),
  };
}
