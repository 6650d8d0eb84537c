import { destination as standardOutput, pino, type DestinationStream, type Logger } from 'pino';
import { ConnectionError } from 'sequelize';

export type Log = Logger;

/** Fields in which the system, PostgreSQL and the mailer give codes and names, never values. */
const FACTS = ['code', 'syscall', 'table', 'constraint', 'command', 'responseCode'];

const BEFORE_ANY_MAIL = /^(CONN|EHLO|HELO|STARTTLS|AUTH|MAIL FROM)/;
const STACK_FRAME = /(?<=^ +at ).*:\d+:\d+\)?$/gm;
const MAX_UNWRITTEN_BYTES = 1024 * 1024;

/** Such an error tells of a connection or a disk. Any other message may quote what somebody typed. */
function hasSafeMessage(error: Error): boolean {
  return (
    error instanceof ConnectionError ||
    'syscall' in error ||
    ('severity' in error && error.severity === 'FATAL') ||
    ('command' in error && BEFORE_ANY_MAIL.test(String(error.command)))
  );
}

function withoutContent(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const cause = 'original' in error ? error.original : error.cause;
  return {
    type: error.name,
    message: hasSafeMessage(error) ? error.message : undefined,
    ...Object.fromEntries(Object.entries(error).filter(([field]) => FACTS.includes(field))),
    frames: error.stack?.replace(error.message, '').match(STACK_FRAME) ?? undefined,
    cause: cause ? withoutContent(cause) : undefined,
  };
}

/** A log on a full disk loses lines, rather than taking the server down. */
function forgivingOutput(): DestinationStream {
  return standardOutput({ maxLength: MAX_UNWRITTEN_BYTES }).on('error', () => undefined);
}

export function createLog(level: string, destination: DestinationStream = forgivingOutput()): Log {
  return pino({ level, serializers: { err: withoutContent } }, destination);
}
