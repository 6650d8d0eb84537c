import { ProblemError } from '@docketwell/domain';
import { config } from 'dotenv';
import { SetupError } from './settings';

/** Loads `.env`, then runs the command. A fault that its user can mend ends it with a sentence instead of a stack. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  config({ quiet: true });
  try {
    await command();
  } catch (error) {
    if (!(error instanceof SetupError || error instanceof ProblemError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
