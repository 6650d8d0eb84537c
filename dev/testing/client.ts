import { API_PATH } from '@docketwell/domain';

/**
 * Calls the API over HTTP as one person. `get`, `post` and the like resolve with the body and reject on a refusal;
 * the same methods under `raw` resolve with `{ status, body, headers }` whatever the answer.
 */
export function clientFor(origin: string, token: () => string | undefined = () => undefined) {
  async function send(method, path, body?, headers = {}) {
    const json = body !== undefined && !(body instanceof FormData);
    const response = await fetch(origin + API_PATH + path, {
      method,
      body: json ? JSON.stringify(body) : body,
      headers: {
        ...(token() && { Authorization: `Bearer ${token()}` }),
        ...(json && { 'Content-Type': 'application/json' }),
        ...headers,
      },
    });
    const isJson = response.headers.get('Content-Type')?.includes('application/json');
    const answer = isJson ? await response.json() : Buffer.from(await response.arrayBuffer());
    return { status: response.status, headers: response.headers, body: answer };
  }

  async function sendOrThrow(method, path, body?, headers?) {
    const answer = await send(method, path, body, headers);
    if (answer.status >= 400) throw new Error(`${method} ${path} gave ${answer.status}: ${answer.body.message}`);
    return answer.body;
  }

  const methods = (via) => ({
    send: via,
    get: (path, headers?) => via('GET', path, undefined, headers),
    post: (path, body?, headers?) => via('POST', path, body, headers),
    put: (path, body) => via('PUT', path, body),
    patch: (path, body) => via('PATCH', path, body),
    delete: (path) => via('DELETE', path),
    upload(path, fields, { name, bytes }, headers?) {
      const form = new FormData();
      for (const [field, value] of Object.entries(fields)) form.append(field, String(value));
      form.append('file', new Blob([bytes]), name);
      return via('POST', path, form, headers);
    },
  });

  return { ...methods(sendOrThrow), raw: methods(send) };
}
