import { Logger, type Job } from 'graphile-worker';
import type { Log } from '../services/log';

/** The runner's own sentences quote error messages, so only the fact of a failure is logged. */
export function jobLogger(log: Log): Logger {
  return new Logger(() => (level, _sentence, details) => {
    const job = details?.job as Job | undefined;
    if (String(level) === 'error') log.error({ err: details?.error, task: job?.task_identifier }, 'job failed');
  });
}
