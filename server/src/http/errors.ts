import { ProblemError, type Problem } from '@docketwell/domain';
import type { ErrorRequestHandler } from 'express';
import { ConnectionError, DatabaseError } from 'sequelize';
import type { Log } from '../services/log';

const DATABASE_DOWN: Problem = {
  status: 503,
  code: 'database_unavailable',
  message: 'The server cannot reach its database. Try again in a moment.',
};

const STORAGE_DOWN: Problem = {
  status: 503,
  code: 'storage_unavailable',
  message: 'The server cannot use its file storage. Try again later, or tell your administrator.',
};

const UNEXPECTED: Problem = {
  status: 500,
  code: 'unexpected',
  message: 'Something went wrong on the server. Try again.',
};

/** PostgreSQL's classes for a lost connection, exhausted resources and a shutdown. The driver's own errors have no such code. */
function lostDatabase({ original }: DatabaseError): boolean {
  return !('severity' in original) || ('code' in original && /^(08|53|57)/.test(String(original.code)));
}

function problemFor(error: unknown): Problem {
  if (error instanceof ProblemError) return error.problem;
  if (error instanceof ConnectionError || (error instanceof DatabaseError && lostDatabase(error))) return DATABASE_DOWN;
  if (!(error instanceof Error)) return UNEXPECTED;
  if ('syscall' in error) return STORAGE_DOWN;

  // Express and its body parser mark a request that they could not read.
  const status = 'status' in error ? Number(error.status) : 500;
  if (status === 413) return { status, code: 'too_large', message: 'The request is too large.' };
  return status < 500 ? { status, code: 'invalid', message: 'The request could not be understood.' } : UNEXPECTED;
}

export function answerErrors(log: Log): ErrorRequestHandler {
  return (error: unknown, _req, res, _next) => {
    const { status, code, message, fields, retryAfterSeconds } = problemFor(error);
    if (status >= 500) log.error({ err: error, requestId: res.get('X-Request-Id') }, 'request failed');
    // Half a download must not pass for a whole one.
    if (res.headersSent) return void res.destroy();

    if (retryAfterSeconds) res.set('Retry-After', String(retryAfterSeconds));
    res.removeHeader('Content-Disposition');
    res.status(status).type('json').json({ code, message, fields });
  };
}
