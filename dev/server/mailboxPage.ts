import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { Eta } from 'eta';
import type { Mail } from '../../server/src/services/mailer';

const PAGE = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>Docketwell mailbox</title>
<style>
  body { font: 16px/1.5 system-ui, sans-serif; max-width: 44rem; margin: 2rem auto; padding: 0 1rem }
  article { border-top: 1px solid #8886; padding: 1rem 0 }
  h2, article p { font-size: 1rem; margin: 0 }
  pre { font: inherit; white-space: pre-wrap; overflow-wrap: anywhere; margin: 0.5rem 0 0 }
</style>
<h1>Mailbox</h1>
<p>What the development server has mailed since it started, newest first. <a href="/">Check again</a></p>
<% for (const mail of it.mails) { %>
<article><h2><%= mail.subject %></h2><p>To <%= mail.to %></p><pre><%= mail.text %></pre></article>
<% } %>
</html>`;

/** Always on loopback, since it shows everybody's sign-in codes. */
export async function serveMailboxPage(mails: readonly Mail[], port: number): Promise<Server> {
  const server = createServer((_req, res) => {
    res.writeHead(200, { 'Content-Type': 'text/html; charset=utf-8', 'Cache-Control': 'no-store' });
    res.end(new Eta().renderString(PAGE, { mails: mails.toReversed() }));
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return server;
}
