import { Logger } from 'graphile-worker';
import type { Log } from '../services/log';

/** The runner's own sentences quote error messages, so only the fact of a failure is logged. */
export function jobLogger(log: Log): Logger {
  return new Logger((scope) => (level, _sentence, details) => {
    if (String(level) === 'error') log.error({ err: details?.error, task: scope.taskIdentifier }, 'job failed');
  });
}
