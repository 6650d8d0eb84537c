import { expect, test } from 'vitest';
import { attach, fieldOf, startLegalTeam } from '../../../../dev/testing/legalTeam';

const { server, officer, assignedCase } = await startLegalTeam();

async function thread(count) {
  const opened = await assignedCase();
  const send = (client) => client.post(`${opened.path}/messages`, { body: 'News' });
  await Promise.all(Array.from({ length: count }, () => send(officer)));
  return {
    ...opened,
    send,
    read: (client, position?) => client.post(`${opened.path}/messages/read`, { position }),
    unread: async (client) => (await client.get(opened.path)).unreadMessages,
  };
}

test('messages sent at once form one thread, whose first page is its end', async () => {
  const { lawyer, path } = await thread(5);
  expect(await fieldOf(lawyer, `${path}/messages`, 'position')).toEqual([4, 5, 2, 3, 1]);
});

test('a read position only moves forward, and never past the last message', async () => {
  const { lawyer, path, send, read, unread } = await thread(3);
  expect([await unread(lawyer), await unread(officer)]).toEqual([3, 0]);

  await read(lawyer, 2);
  await read(lawyer, 1);
  expect((await lawyer.get('/home')).lawyer.unreadMessages).toBe(1);
  const { items } = await officer.get(`${path}/messages`);
  expect(items.map(({ readBy }) => readBy.includes(lawyer.id))).toEqual([true, true, false]);

  await read(lawyer, 99);
  expect(await fieldOf(lawyer, '/cases?view=unread', 'unreadMessages')).toEqual([]);
  await send(officer);
  expect(await fieldOf(lawyer, '/cases?view=unread', 'unreadMessages')).toEqual([1]);
});

test('messages older than a person’s account are not unread, whichever of them they read', async () => {
  const { lawyer, send, read, unread } = await thread(3);
  const newcomer = await server.person(['legal_officer']);
  const counts = async () => [
    await unread(newcomer),
    (await newcomer.get('/home')).legalDept.unreadMessages,
    (await newcomer.get('/cases?view=unread')).items.length,
  ];
  expect(await counts()).toEqual([0, 0, 0]);

  await send(lawyer);
  expect(await counts()).toEqual([1, 1, 1]);
  await read(newcomer, 1);
  expect(await counts()).toEqual([1, 1, 1]);
  await read(newcomer);
  expect(await counts()).toEqual([0, 0, 0]);
});

test('a message links only a document of its own case, and the link goes with the document', async () => {
  const [{ caseId, path }, other] = [await assignedCase(), await assignedCase()];
  const document = await attach(officer, { caseId });
  const link = (casePath) => officer.raw.post(`${casePath}/messages`, { documentId: document.id });

  expect((await link(other.path)).status).toBe(400);
  expect((await link(path)).body.document).toMatchObject({ id: document.id, title: 'Exhibit' });
  await officer.delete(`/documents/${document.id}`);
  expect((await officer.get(`${path}/messages`)).items).toMatchObject([{ documentId: null, document: null }]);
  expect((await link(path)).status).toBe(400);
});

test('an empty message is refused', async () => {
  const { path } = await assignedCase();
  expect((await officer.raw.post(`${path}/messages`, { body: ' ' })).body.fields).toEqual({ body: 'Write a message.' });
});
