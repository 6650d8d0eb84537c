import type { CrashReporter } from '../../src/types/device';

let user: string | null = null;

export const consoleCrashReporter: CrashReporter = {
  setUser: (userId) => void (user = userId),
  report: (code, error) => console.error(`A release would report "${code}" for user ${user}.`, error),
};
