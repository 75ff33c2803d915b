// The real Sentry SDK, reporting to a server of the test's own.
import Constants from 'expo-constants';
import { text } from 'node:stream/consumers';

import { waitFor } from '@/dev/backend/wait';
import { serve } from '@/dev/serve';
import { reportCrash, startCrashReports } from '@/lib/account/crash-reports';
import { setAccount } from '@/lib/account/session';
import { Failure } from '@/lib/failure';

const PRIVATE = [
  'Yumi Tanaka',
  'yumi@example.com',
  'The parrot said my name',
  'at the parrot house (Sunday 10:30:15)',
  'homefold://join/ABCD2345',
  'https://project.example/storage/v1/object/sign/photos/cake.jpg?token=secret',
];
const ANY_TRACE_OF_THEM = /yumi|parrot|ABCD2345|cake|secret/i;

const received = [];
// The SDK starts a timer as it loads, which would keep Jest waiting.
const intervals = jest.spyOn(globalThis, 'setInterval');
let sentry;

const nextReport = async () => {
  const envelope = await waitFor('a report', async () => received.shift(), 20_000);
  expect(envelope).not.toMatch(ANY_TRACE_OF_THEM);
  return JSON.parse(envelope.trim().split('\n').at(-1));
};

beforeAll(async () => {
  // In development, the SDK would ask Metro for source maps.
  jest.replaceProperty(globalThis, '__DEV__', false);
  sentry = await serve(async (request, response) => {
    received.push(await text(request));
    response.end('{}');
  });
});

afterAll(() => {
  intervals.mock.results.forEach(({ value }) => clearInterval(value));
  sentry.close();
});

test('with no DSN, the SDK is never loaded', async () => {
  await startCrashReports();
  reportCrash(new Error('Unheard'));
  expect(globalThis.__SENTRY__).toBeUndefined();
});

describe('with a DSN', () => {
  beforeAll(async () => {
    Constants.expoConfig.extra = { sentryDsn: `${sentry.url.replace('//', '//key@')}/1` };
    ErrorUtils.setGlobalHandler(() => {});
    await startCrashReports();
  });

  test('an unhandled error is sent with the account id and nothing private', async () => {
    setAccount({ id: 'account-1', email: 'yumi@example.com' });
    const { addBreadcrumb, setExtra } = jest.requireActual('@sentry/react-native');
    PRIVATE.forEach((message) => addBreadcrumb({ message }));
    setExtra('article', PRIVATE);

    ErrorUtils.getGlobalHandler()(
      new TypeError(PRIVATE.join('\n'), { cause: new Error(PRIVATE[0]) }),
      true,
    );

    const { user, exception } = await nextReport();
    expect(user).toEqual({ id: 'account-1' });
    const { type, mechanism, stacktrace } = exception.values.find(
      ({ type }) => type === 'TypeError',
    );
    expect([type, mechanism.handled]).toEqual(['TypeError', false]);
    expect(stacktrace.frames.at(-1)).toMatchObject({
      filename: expect.stringMatching(/bundle$/),
      lineno: expect.any(Number),
    });
  });

  test("the app's own failure codes are kept, and signing out drops the id", async () => {
    setAccount(null);
    reportCrash(new Failure('unexpected', new Error(PRIVATE[2])));

    const { user, exception } = await nextReport();
    expect(user).toEqual({});
    expect(exception.values).toContainEqual(expect.objectContaining({ value: 'unexpected' }));
  });
});
