import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { SetupError } from '../../server/src/settings';

export interface DevOptions {
  /** Another database, with one admin and no demo company. */
  empty: boolean;
  /** Drops the database and its files first. */
  reset: boolean;
  /** Set when a phone may reach the API and the bundler. */
  lanAddress: string | null;
  timeZone: string;
  ports: { api: number; app: number; mailbox: number };
}

const FLAGS = ['--empty', '--lan', '--reset'];

function findLanAddress(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((network) => network?.family === 'IPv4' && !network.internal);
  if (!found) throw new SetupError('This computer is on no network: join the phone’s Wi-Fi, or leave out --lan.');
  return found.address;
}

async function freePort(variables: NodeJS.ProcessEnv, name: string, standard: number): Promise<number> {
  const port = variables[name] || standard;
  const probe = createServer();
  try {
    // "localhost" may mean the IPv6 address, where the bundler then listens.
    for (const host of ['127.0.0.1', 'localhost']) {
      await once(probe.listen(Number(port), host), 'listening');
      await once(probe.close(), 'close');
    }
  } catch (cause) {
    throw new SetupError(`Port ${port} cannot be used: stop what is using it, or set ${name} to another.`, { cause });
  }
  return Number(port);
}

export async function readDevOptions(flags: string[], variables: NodeJS.ProcessEnv): Promise<DevOptions> {
  const unknown = flags.find((flag) => !FLAGS.includes(flag));
  if (unknown) throw new SetupError(`There is no option ${unknown}: use ${FLAGS.join(', ')} or none.`);

  const ports = {
    api: await freePort(variables, 'PORT', 4000),
    app: await freePort(variables, 'APP_PORT', 8081),
    mailbox: await freePort(variables, 'MAILBOX_PORT', 8025),
  };
  if (new Set(Object.values(ports)).size < Object.keys(ports).length) {
    throw new SetupError(
      `PORT (${ports.api}), APP_PORT (${ports.app}) and MAILBOX_PORT (${ports.mailbox}) must differ.`,
    );
  }
  return {
    empty: flags.includes('--empty'),
    reset: flags.includes('--reset'),
    lanAddress: flags.includes('--lan') ? findLanAddress() : null,
    timeZone: variables.TIME_ZONE || new Intl.DateTimeFormat().resolvedOptions().timeZone,
    ports,
  };
}
