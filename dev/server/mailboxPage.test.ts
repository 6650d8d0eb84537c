import { expect, onTestFinished, test } from 'vitest';
import { serveMailboxPage } from './mailboxPage';

test('the mailbox page shows the newest mail first, as text', async () => {
  const mails = [
    { to: 'a@example.com', subject: 'First', text: 'Hello <b>Ann</b>' },
    { to: 'b@example.com', subject: '<i>Second</i>', text: 'Hello' },
  ];
  const page = await serveMailboxPage(mails, 0);
  onTestFinished(() => page.close().closeAllConnections());

  const html = await (await fetch(`http://127.0.0.1:${page.address().port}`)).text();

  expect(html).toMatch(/&lt;i&gt;Second.*Hello &lt;b&gt;Ann/s);
});
