import { ProblemError, type Problem } from '@docketwell/domain';
import type { ErrorRequestHandler, Response } from 'express';
import { ConnectionError, DatabaseError } from 'sequelize';
import type { Log } from '../services/log';

const DATABASE_DOWN: Problem = {
  status: 503,
  code: 'database_unavailable',
  message: 'The server cannot use its database. Try again in a moment.',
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

/** A lost connection, a read-only database, exhausted resources, a shutdown and a failing disk. */
const OUTAGE_CODES = /^(08|25006|53|57|58)/;

/** An error without a severity is the driver's own: PostgreSQL never answered. */
function lostDatabase({ original }: DatabaseError): boolean {
  return !('severity' in original) || ('code' in original && OUTAGE_CODES.test(String(original.code)));
}

function problemFor(error: unknown): Problem {
  if (error instanceof ProblemError) return error.problem;
  if (error instanceof ConnectionError || (error instanceof DatabaseError && lostDatabase(error))) return DATABASE_DOWN;
  if (!(error instanceof Error)) return UNEXPECTED;

  // Express and its body parser mark a request that they could not read.
  const status = 'status' in error ? Number(error.status) : 500;
  if (status === 413) return { status, code: 'too_large', message: 'The request is too large.' };
  if (status < 500) return { status, code: 'invalid', message: 'The request could not be understood.' };
  return 'syscall' in error ? STORAGE_DOWN : UNEXPECTED;
}

/** A stream that fails by itself closes the response too, but with an error of its own. */
function clientHungUp(error: unknown, res: Response): boolean {
  const code = error instanceof Error && 'code' in error && error.code;
  return res.destroyed && (code === 'ERR_STREAM_PREMATURE_CLOSE' || code === 'ERR_STREAM_UNABLE_TO_PIPE');
}

export function answerErrors(log: Log): ErrorRequestHandler {
  return (error: unknown, _req, res, _next) => {
    if (clientHungUp(error, res)) return;
    const { status, code, message, fields, retryAfterSeconds } = problemFor(error);
    if (status >= 500) log.error({ err: error, requestId: res.get('X-Request-Id') }, 'request failed');
    // Half a download must not pass for a whole one.
    if (res.headersSent) return void res.destroy();

    if (retryAfterSeconds) res.set('Retry-After', String(retryAfterSeconds));
    res.removeHeader('Content-Disposition');
    res.status(status).type('json').json({ code, message, fields });
  };
}
