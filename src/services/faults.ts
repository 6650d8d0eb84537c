import { ProblemError } from '@docketwell/domain';
import type { Device, FaultCode } from '../types/device';

/** Reports the app's own faults. A refusal or a lost connection is none. */
export function reportFault({ crashes }: Device, code: FaultCode, error: unknown): void {
  if (!(error instanceof ProblemError)) crashes?.report(code, error);
}

/** For work that nobody waits for, and that is done again at its next occasion. */
export function inBackground(device: Device, code: FaultCode, work: Promise<unknown>): void {
  work.catch((error: unknown) => reportFault(device, code, error));
}
