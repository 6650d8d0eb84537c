import { ProblemError, type Problem } from '@docketwell/domain';

export const OFFLINE: Problem = { status: 0, code: 'offline', message: 'You’re offline. Connect and try again.' };
export const NO_ANSWER: Problem = { status: 0, code: 'no_answer', message: 'The server could not be reached.' };
export const TIMED_OUT: Problem = { status: 0, code: 'timeout', message: 'The server took too long to answer.' };

const UNEXPECTED: Problem = { status: 0, code: 'unexpected', message: 'Something went wrong on this device.' };

export function problemOf(error: unknown): Problem {
  return error instanceof ProblemError ? error.problem : UNEXPECTED;
}

/** Trying the same thing again may work. */
export function isPassing({ status }: Problem): boolean {
  return status === 0 || status >= 500;
}

/** The record is gone, or no longer the user's to see. A proxy that answers in the server's place cannot say so. */
export function isDenied({ status, code }: Problem): boolean {
  return (status === 403 || status === 404) && code !== 'server';
}
