import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import type { Mail } from '../../server/src/services/mailer';

export interface Mailbox {
  port: number;
  /** Oldest first. */
  mails: Mail[];
  close(): Promise<void>;
}

export function signInCodeIn({ text }: Mail): string | undefined {
  return /sign-in code is (\d{6})/.exec(text)?.[1];
}

/** A real SMTP server on loopback that keeps what it receives and passes nothing on. */
export async function openMailbox({
  port = 0,
  onMail,
}: { port?: number; onMail?: (mail: Mail) => void } = {}): Promise<Mailbox> {
  const mails: Mail[] = [];

  async function receive(message: NodeJS.ReadableStream, to: string): Promise<void> {
    const { subject = '', text = '' } = await PostalMime.parse(await buffer(message));
    mails.push({ to, subject, text });
    onMail?.({ to, subject, text });
  }

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(message, { envelope }, done) {
      receive(message, envelope.rcptTo.map(({ address }) => address).join()).then(() => done(), done);
    },
  });
  // A sender that is killed mid-message resets its connection, which must not take the mailbox down.
  smtp.on('error', (error) => console.warn(`Mailbox: ${error.message}`));
  const listener = smtp.listen(port, '127.0.0.1');
  await once(listener, 'listening');

  return {
    port: (listener.address() as AddressInfo).port,
    mails,
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
