import { once } from 'node:events';
import { ROLE_LABELS } from '@docketwell/domain';
import { runCommand } from '../server/src/command';
import type { Mail } from '../server/src/services/mailer';
import { startBundler } from './server/bundler';
import { startDevServer, type DevServer } from './server/devServer';
import { openMailbox, signInCodeIn } from './server/mailbox';
import { serveMailboxPage } from './server/mailboxPage';
import { readDevOptions, type DevOptions } from './server/options';

function printMail(mail: Mail): void {
  const code = signInCodeIn(mail);
  console.log(code ? `Sign-in code for ${mail.to}: ${code}` : `Mail to ${mail.to}: ${mail.subject}`);
}

function printWelcome({ ports, lanAddress }: DevOptions, { logins }: DevServer): void {
  console.log(`\nDocketwell  http://localhost:${ports.app}\nMailbox     http://localhost:${ports.mailbox}`);
  if (lanAddress) console.log(`On a phone  open http://${lanAddress}:${ports.app} in the development build`);
  console.log('\nSign in as one of these. The code appears here and in the mailbox.');
  for (const { email, fullName, roles } of logins) {
    console.log(`  ${email.padEnd(22)}${fullName.padEnd(16)}${roles.map((role) => ROLE_LABELS[role]).join(', ')}`);
  }
  console.log('\nThe first page takes a minute or two to bundle. Ctrl-C stops everything.\n');
}

// Copied before `.env` is loaded: that file holds production's settings, and only its database server is used here.
const shellVariables = { ...process.env };

await runCommand(async () => {
  const options = await readDevOptions(process.argv.slice(2), shellVariables);
  const mailbox = await openMailbox({ onMail: printMail });
  const server = await startDevServer(options, mailbox.port);
  const mailboxPage = await serveMailboxPage(mailbox.mails, options.ports.mailbox);
  const bundler = startBundler(options, shellVariables);
  printWelcome(options, server);

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => bundler.kill());
  await once(bundler, 'exit');
  process.exitCode = bundler.killed ? 0 : 1;

  mailboxPage.close().closeAllConnections();
  await server.stop();
  await mailbox.close();
});
