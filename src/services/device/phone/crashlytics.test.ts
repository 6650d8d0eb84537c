import { recordError, setUserId } from '@react-native-firebase/crashlytics';
import { inspect } from 'node:util';
import { createCrashlyticsReporter } from './crashlytics';

const mockFirebaseHandler = jest.fn();
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics() {
    global.ErrorUtils.setGlobalHandler(mockFirebaseHandler);
    return 'crashlytics';
  },
  recordError: jest.fn(),
  setUserId: jest.fn(),
}));

const FRAMES = '    at saveReport (address at index.android.bundle:1:4821)\n    at forEach (native)';
const everythingIn = (mock) => inspect(mock.mock.calls, { depth: null, showHidden: true });

function privateError() {
  const error = new Error('Could not save the biopsy\n    at biopsy clinic 09:30:00', { cause: 'biopsy' });
  return Object.assign(error, { stack: `Error: ${error.message}\n${FRAMES}`, config: { data: 'biopsy' } });
}

let reporter;
beforeEach(() => {
  global.HermesInternal = { enablePromiseRejectionTracker: jest.fn() };
  reporter = createCrashlyticsReporter();
});

test('a report holds the code and the frames, and nothing else of the error', () => {
  reporter.report('upload', privateError());
  const [, sent] = recordError.mock.calls[0];
  expect([sent.message, sent.stack]).toEqual(['upload', `Error: upload\n${FRAMES}`]);
  expect(everythingIn(recordError)).not.toContain('biopsy');
});

describe.each([
  ['an error', privateError()],
  ['a string', 'biopsy'],
  ['an object', { message: 'biopsy', stack: '    at biopsy:1:1' }],
])('%s', (_kind, thrown) => {
  test('that nothing catches reaches Firebase without its text', () => {
    ErrorUtils.getGlobalHandler()(thrown, true);
    expect(mockFirebaseHandler).toHaveBeenCalledWith(new Error('uncaught'), true);
    expect(everythingIn(mockFirebaseHandler)).not.toContain('biopsy');
  });

  test('in an unhandled rejection is recorded without its text', () => {
    HermesInternal.enablePromiseRejectionTracker.mock.calls[0][0].onUnhandled(1, thrown);
    expect(recordError).toHaveBeenCalledWith('crashlytics', new Error('unhandled_rejection'), 'unhandled_rejection');
    expect(everythingIn(recordError)).not.toContain('biopsy');
  });
});

test('knows the user by id, and forgets them at sign-out', () => {
  reporter.setUser('u1');
  reporter.setUser(null);
  expect(setUserId.mock.calls.map(([, id]) => id)).toEqual(['u1', '']);
});
