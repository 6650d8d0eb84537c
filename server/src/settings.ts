import { resolve } from 'node:path';
import { z } from 'zod';

/** A fault that the operator can mend. It is printed as one sentence, with no stack. */
export class SetupError extends Error {}

export const POSTGRES_ADDRESS = /^postgres(ql)?:\/\//;

export function isLoopback(url: string): boolean {
  return /^(localhost|127(\.\d+){3}|\[::1\])$/.test(new URL(url).hostname);
}

function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone: name });
    // PostgreSQL reads offsets and abbreviations such as CET or IST differently from Node.
    return name === 'UTC' || name.includes('/');
  } catch {
    return false;
  }
}

const smtpMessage = 'must be an address such as smtp://user:password@host:587';
const zoneMessage = 'must be a time zone such as Europe/Paris';
const secretMessage = 'must hold 32 characters or more';
const fromMessage = 'must be an address such as Docketwell <docketwell@company.com>';
const storageMessage = 'must name the folder for uploaded files';
const portMessage = 'must be a port number';

const environment = z.object({
  DATABASE_URL: z.string('must be set').regex(POSTGRES_ADDRESS, 'must start with postgres://'),
  SMTP_URL: z
    .string(smtpMessage)
    .regex(/^smtps?:\/\/./, smtpMessage)
    .pipe(z.url(smtpMessage)),
  MAIL_FROM: z.string(fromMessage).regex(/^[^\r\n@]+@[^\r\n@]+$/, fromMessage),
  SECRET_KEY: z.string(secretMessage).min(32, secretMessage),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'must be the address that people open', abort: true })
    .refine((url) => url.startsWith('https:') || isLoopback(url), 'must use https')
    .refine((url) => new URL(url).pathname === '/', 'must have no path'),
  TIME_ZONE: z.string(zoneMessage).refine(isTimeZone, zoneMessage),
  STORAGE_DIR: z.string(storageMessage).min(1, storageMessage),
  PORT: z.coerce.number(portMessage).int(portMessage).min(0, portMessage).max(65_535, portMessage).default(4000),
  HOST: z.string().default('127.0.0.1'),
  TRUST_PROXY: z.string().regex(/^\d$/, 'must be the number of proxies in front of the server').default('0'),
});

export interface Settings {
  databaseUrl: string;
  smtpUrl: string;
  mailFrom: string;
  secretKey: string;
  publicUrl: string;
  timeZone: string;
  storageDir: string;
  port: number;
  host: string;
  proxyHops: number;
}

export function readSettings(variables: NodeJS.ProcessEnv): Settings {
  const result = environment.safeParse(Object.fromEntries(Object.entries(variables).filter(([, value]) => value)));
  if (!result.success) {
    throw new SetupError(result.error.issues.map(({ path, message }) => `${path.join()} ${message}.`).join('\n'));
  }
  const set = result.data;
  return {
    databaseUrl: set.DATABASE_URL,
    smtpUrl: set.SMTP_URL,
    mailFrom: set.MAIL_FROM,
    secretKey: set.SECRET_KEY,
    publicUrl: new URL(set.PUBLIC_URL).origin,
    timeZone: set.TIME_ZONE,
    storageDir: resolve(set.STORAGE_DIR),
    port: set.PORT,
    host: set.HOST,
    proxyHops: Number(set.TRUST_PROXY),
  };
}
