import { forbidden, notFound, SIGNED_OUT, type Problem } from '@docketwell/domain';

export function downloadRefusal(status: number): Problem {
  if (status === 401) return SIGNED_OUT;
  if (status === 403) return forbidden();
  if (status === 404) return notFound('file');
  return { status, code: 'download_failed', message: 'The server could not send this file. Try again.' };
}
