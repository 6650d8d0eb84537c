import { idField } from '@docketwell/domain';
import type { AxiosRequestConfig } from 'axios';
import type { WithToken } from './auth';
import type { Send } from './connection';

/** Signed-in requests. */
export interface Http {
  send: Send;
  get<Result>(url: string, params?: object): Promise<Result>;
  post<Result>(url: string, data?: object, idempotencyKey?: string): Promise<Result>;
  put<Result>(url: string, data: object): Promise<Result>;
  patch<Result>(url: string, data: object): Promise<Result>;
  delete<Result>(url: string): Promise<Result>;
}

const ID = idField();

/** Ids come from links too. Whatever is not one could name another route, so it goes as a word that the server will not find. */
export function path(segments: TemplateStringsArray, ...ids: string[]): string {
  return String.raw(segments, ...ids.map((id) => ID.safeParse(id).data ?? 'unknown'));
}

export function createHttp(sendAsIs: Send, withToken: WithToken): Http {
  const send = <Result>(request: AxiosRequestConfig): Promise<Result> =>
    withToken((token) => sendAsIs({ ...request, headers: { ...request.headers, Authorization: `Bearer ${token}` } }));

  return {
    send,
    get: (url, params) => send({ url, params }),
    post: (url, data, idempotencyKey) =>
      send({ method: 'post', url, data, headers: { 'Idempotency-Key': idempotencyKey } }),
    put: (url, data) => send({ method: 'put', url, data }),
    patch: (url, data) => send({ method: 'patch', url, data }),
    delete: (url) => send({ method: 'delete', url }),
  };
}
