import { signInCodeIn } from '../server/mailbox';

/** Asks a test server for a code, and reads it from the mail. */
export async function mailedCode(server, { email }) {
  await server.anonymous.post('/auth/code', { email });
  return signInCodeIn(server.mails.findLast((mail) => mail.to === email && signInCodeIn(mail)));
}

export async function signIn(server, { email }, headers = {}) {
  return server.anonymous.raw.post('/auth/verify', { email, code: await mailedCode(server, { email }) }, headers);
}

export async function acceptsToken(server, { accessToken }) {
  const { status } = await server.anonymous.raw.get('/me', { Authorization: `Bearer ${accessToken}` });
  return status === 200;
}
