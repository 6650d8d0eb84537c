import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { API_PATH } from '@docketwell/domain';

/** Sends the first half of an upload to a case. `finish` sends the rest, and resolves with the answer. */
export async function beginUpload({ origin }, person, caseId, { name, bytes }) {
  const form = new FormData();
  form.append('caseId', caseId);
  form.append('title', name);
  form.append('file', new Blob([bytes]), name);
  const encoded = new Response(form);
  const headers = { Authorization: `Bearer ${person.token()}`, 'Content-Type': encoded.headers.get('Content-Type') };
  const body = Buffer.from(await encoded.arrayBuffer());
  const half = body.length >> 1;

  const upload = request(`${origin}${API_PATH}/documents`, { method: 'POST', headers });
  const response = new Promise((resolve) => upload.once('response', resolve).once('error', resolve));
  upload.write(body.subarray(0, half));

  return {
    hangUp: () => upload.destroy(),
    async finish() {
      upload.end(body.subarray(half));
      const answer = await response;
      return { status: answer.statusCode, body: await json(answer) };
    },
  };
}
