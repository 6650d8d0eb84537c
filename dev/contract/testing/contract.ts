import { expect, test } from 'vitest';
import { createMemoryCompany } from '../../memory-api';
import { startTestServer } from '../../testing/testServer';
import { serverCompany } from './serverCompany';

export { randomUUID as key } from 'node:crypto';

const ID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
const SERVER_ONLY = ['sha256', 'storageKey', 'clockSkewMs'];

/** Leaves what must agree: ids become their order of appearance, and instants lose what a slow run would change. */
function comparable(answers) {
  const text = JSON.stringify(answers, (name, value) => {
    if (SERVER_ONLY.includes(name)) return undefined;
    if (name === 'nextCursor') return !!value;
    if (name === 'readBy') return value.length;
    if (/^at$|At$/.test(name)) return value?.slice(0, 13) ?? null;
    return value?.constructor === Object ? Object.fromEntries(Object.entries(value).sort()) : value;
  });
  const ids = [...new Set(text.match(ID))];
  return JSON.parse(text.replace(ID, (id) => `id ${ids.indexOf(id)}`));
}

/** The same API, writing down each answer and each refusal. */
function recording({ listen, ...subjects }, answers) {
  const recorded =
    (method, call) =>
    (...args) => {
      const outcome = call(...args);
      // Where there is nothing to say, axios gives '' and the in-memory API nothing.
      const note = (answer) => answers.push({ method, answer: answer || null });
      if (outcome instanceof Promise) outcome.then(note, (error) => note(error.problem));
      else note(null);
      return outcome;
    };
  const mapValues = (object, change) =>
    Object.fromEntries(Object.entries(object).map(([name, value]) => [name, change(name, value)]));
  return {
    listen,
    ...mapValues(subjects, (subject, calls) => mapValues(calls, (name, call) => recorded(`${subject}.${name}`, call))),
  };
}

async function answersTo(story, company) {
  const answers = [];
  const apiFor = async (person?) => recording(await company.apiFor(person), answers);
  async function hire(roles, fields?) {
    const { id, email } = await company.addPerson(roles, fields);
    return { id, email, ...(await apiFor({ id })) };
  }
  await story({ ...company, apiFor, hire });
  return comparable(answers);
}

const called = new Set();

/** Tells the story to the real server and to the in-memory API. Beside its own checks, every answer must be the same. */
export function contract(name, story) {
  test(name, { timeout: 60_000 }, async ({ onTestFinished }) => {
    const server = await startTestServer();
    onTestFinished(server.stop);
    const real = await answersTo(story, serverCompany(server));
    for (const { method } of real) called.add(method);
    expect(await answersTo(story, createMemoryCompany())).toEqual(real);
  });
}

/** Goes last in a file. */
export function coversEveryMethodOf(...subjects) {
  test(`the stories call every method of ${subjects.join(', ')}`, () => {
    const api = createMemoryCompany().apiFor();
    const methods = subjects.flatMap((subject) => Object.keys(api[subject]).map((name) => `${subject}.${name}`));
    expect(methods.filter((method) => !called.has(method))).toEqual([]);
  });
}

export const refused = (outcome, code) => expect(outcome).rejects.toMatchObject({ problem: { code } });

export const gives = (outcome, expected) => expect(outcome).resolves.toMatchObject(expected);

export const lists = (outcome, ...items) => gives(outcome, { items });
