import { expect, test } from 'vitest';
import { caseChanges, caseInput, handoverInput } from './cases';
import { messageInput } from './messages';
import { procedureChanges, procedureInput } from './procedures';

const ID = '0b9c7a52-7d0e-4c0b-9d58-3f1f4d1c2a10';

test.each([
  [
    'case',
    caseInput,
    { title: ' Claim ', courtRef: ' ', lawyerId: '' },
    { title: 'Claim', courtRef: null, lawyerId: null },
  ],
  [
    'procedure',
    procedureInput,
    { kind: 'filing', date: '2027-03-01', description: 'Filed', nextActionDate: '2027-04-01', nextActionTime: '9.30' },
    { nextActionTime: '09:30' },
  ],
  ['message', messageInput, { documentId: ID.toUpperCase() }, { body: '', documentId: ID }],
])('the server accepts a %s as its form has tidied it', (_, schema, typed, tidied) => {
  const sent = schema.parse(typed);
  expect(sent).toMatchObject(tidied);
  expect(schema.parse(sent)).toEqual(sent);
});

test('a change needs its version, and gains no field that it did not name', () => {
  for (const schema of [caseChanges, procedureChanges]) {
    expect(schema.parse({ version: 3 })).toStrictEqual({ version: 3 });
    expect(schema.safeParse({ description: 'New' }).success).toBe(false);
  }
});

test('cases cannot be handed over to the lawyer who holds them', () => {
  expect(handoverInput.safeParse({ fromLawyerId: ID, toLawyerId: ID }).error.issues).toMatchObject([
    { path: ['toLawyerId'] },
  ]);
});
