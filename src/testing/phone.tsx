// Runs the whole app on the in-memory API. The clock is fake, and moves only in `wait`.
import { refuse } from '@docketwell/domain';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';
import { App } from '../../App';
import { NO_ANSWER, OFFLINE } from '../utils/problems';
import { NOW } from './company';
import { createTestDevice } from './device';

const LONGER_THAN_A_HINT_MS = 200;
const NEEDS_NO_SERVER = ['auth.restore', 'auth.signOut', 'auth.watch'];

let devices = [];

beforeEach(() => {
  devices = [];
  jest.useFakeTimers({ now: new Date(NOW) });
  jest.spyOn(console, 'error');
  jest.spyOn(console, 'warn');
});

afterEach(() => {
  const complaints = [console.error, console.warn, ...devices.map(({ crashes }) => crashes.report)];
  const calls = complaints.flatMap(({ mock }) => mock.calls);
  console.error.mockRestore();
  expect(calls).toEqual([]);
});

/** Text outside a `Text` is harmless in a browser, and an error on a phone. */
function looseTextIn(node) {
  if (typeof node === 'string') return [node];
  return node?.type === 'Text' ? [] : (node?.children ?? []).flatMap(looseTextIn);
}

/** React draws only when an `act` ends, so time passes in several, and what one drawing starts can finish. */
export async function wait(ms = LONGER_THAN_A_HINT_MS) {
  for (const step of [1, 1, 1, ms - 6, 1, 1, 1]) await act(() => jest.advanceTimersByTimeAsync(step));
  expect(looseTextIn(screen.toJSON())).toEqual([]);
}

async function happen(event) {
  await act(async () => event());
  await wait();
}

export async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await wait();
}

export async function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await wait();
}

/** Sends each call through `phone.network`, where a test can delay it, fail it or lose its reply. */
function overNetwork({ listen, ...subjects }, phone) {
  const routed =
    (method, call) =>
    async (...args) => {
      if (!phone.signal.online) refuse(OFFLINE);
      const send = () => call(...args);
      return phone.network[method] ? phone.network[method](send) : send();
    };

  const api = { listen };
  for (const [subject, calls] of Object.entries(subjects)) {
    api[subject] = {};
    for (const [name, call] of Object.entries(calls)) {
      const method = `${subject}.${name}`;
      api[subject][name] = NEEDS_NO_SERVER.includes(method) ? call : routed(method, call);
    }
  }
  return api;
}

export const losingTheReply = (send) => send().then(() => refuse(NO_ANSWER));

/** A phone that is signed in as this person, or signed out. The app is not running yet. */
export function phoneOf(company, person?) {
  const phone = {
    ...createTestDevice(),
    network: {},
    records: {},
    async start() {
      render(<App api={api} records={phone.records} device={phone} />);
      await wait();
    },
    stop: () => screen.unmount(),
    async restart() {
      phone.stop();
      await phone.start();
    },
    setOnline: (online) => happen(() => phone.signal.listener((phone.signal.online = online))),
    setAppState: (state) => happen(() => AppState.addEventListener.mock.lastCall[1](state)),
    openLink: (path) => happen(() => Linking.addEventListener.mock.lastCall[1]({ url: `docketwell:/${path}` })),
    tapReminder: ({ link }) => happen(() => phone.reminders.tap(link)),
    async signIn({ email }) {
      await type('Work e-mail', email);
      await press('Send code');
      await type('Code', company.lastCodeFor(email));
    },
  };
  const api = overNetwork(company.apiFor(person), phone);
  devices.push(phone);
  return phone;
}

export async function launch(company, person?) {
  const phone = phoneOf(company, person);
  await phone.start();
  return phone;
}
