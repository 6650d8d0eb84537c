import { vi } from 'vitest';

/** Waits for a mail that a test server sends through its job queue. */
export function queuedMail({ mails }, address: string, subject: RegExp) {
  return vi.waitUntil(() => mails.find((mail) => mail.to === address && subject.test(mail.subject)), {
    timeout: 20_000,
  });
}
