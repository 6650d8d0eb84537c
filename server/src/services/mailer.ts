import { createTransport } from 'nodemailer';
import { isLoopback, type Settings } from '../settings';

export interface Mail {
  to: string;
  subject: string;
  /** Plain text only, so nothing that a user typed can become markup. */
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

const DEADLINE_MS = 10_000;

export function createMailer({ smtpUrl, mailFrom }: Settings): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    requireTLS: !isLoopback(smtpUrl),
    // A relay on this machine rarely has a certificate for "localhost", and the mail never crosses a network.
    ignoreTLS: isLoopback(smtpUrl),
    dnsTimeout: DEADLINE_MS,
    connectionTimeout: DEADLINE_MS,
    greetingTimeout: DEADLINE_MS,
    socketTimeout: DEADLINE_MS,
  });
  return {
    async send(mail) {
      await transport.sendMail({ ...mail, from: mailFrom });
    },
  };
}
