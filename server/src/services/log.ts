import { pino, type DestinationStream, type Logger } from 'pino';

export type Log = Logger;

interface LoggedError {
  type: string;
  code?: unknown;
  frames?: string[];
  cause?: LoggedError;
}

/** An error's message and fields may quote a request's text, so the log gets only its kind, code and place. */
function withoutContent(error: unknown): LoggedError {
  if (!(error instanceof Error)) return { type: typeof error };
  const cause = 'original' in error ? error.original : error.cause;
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    frames: error.stack?.replace(error.message, '').match(/(?<=^ +at ).*/gm) ?? undefined,
    cause: cause ? withoutContent(cause) : undefined,
  };
}

export function createLog(level: string, destination?: DestinationStream): Log {
  return pino({ level, serializers: { err: withoutContent } }, destination);
}
