import * as Sentry from '@sentry/react-native';

import { createCrashReporter } from '../crashReporter';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

const DSN = 'https://key@sentry.example.com/1';
const SECRET = 'SECRET';

function getSentryOptions(): Sentry.ReactNativeOptions | undefined {
  createCrashReporter(DSN);
  return jest.mocked(Sentry.init).mock.lastCall?.[0];
}

function filterEvent(event: Omit<Sentry.ErrorEvent, 'type'>): unknown {
  return getSentryOptions()?.beforeSend?.({ ...event, type: undefined }, {});
}

beforeEach(() => jest.clearAllMocks());

it.each([undefined, ''])('does not use Sentry when the DSN is %p', dsn => {
  jest.spyOn(console, 'warn').mockImplementation();

  createCrashReporter(dsn).reportError(new Error('Failed.'), 'sync');

  expect(Sentry.init).not.toHaveBeenCalled();
  expect(Sentry.captureException).not.toHaveBeenCalled();
});

it('reports an error with its area', () => {
  const error = new Error('Failed.');

  createCrashReporter(DSN).reportError(error, 'sync');

  expect(Sentry.captureException).toHaveBeenCalledWith(error, { tags: { area: 'sync' } });
});

it('records no screenshots, view text or breadcrumbs, which native crashes would send unfiltered', () => {
  expect(getSentryOptions()).toMatchObject({
    attachScreenshot: false,
    attachViewHierarchy: false,
    maxBreadcrumbs: 0,
    sendDefaultPii: false,
  });
});

it.each([
  ['SQL parameters', 'Error', `Failed query: insert into "document_pages"\nparams: ${SECRET}`],
  ['a search query', 'Error', `fts5: syntax error near "${SECRET}"`],
  ['a validation message', 'ZodError', `[{"message": "Unrecognized key: ${SECRET}"}]`],
  ['parser input', 'SyntaxError', `JSON Parse error: Unexpected token: ${SECRET}`],
  ['a photo path', 'Error', `ENOENT: no such file or directory, open '${SECRET}.jpg'`],
])('removes %s from an exception', (_description, type, value) => {
  expect(filterEvent({ exception: { values: [{ type, value }] } })).toEqual({
    exception: { values: [{ type }] },
  });
});

it.each([
  ['request', { request: { headers: { Authorization: `Bearer ${SECRET}` } } }],
  ['breadcrumbs', { breadcrumbs: [{ data: { url: `/ws?token=${SECRET}` } }] }],
  ['extra', { extra: { __serialized__: { base64: SECRET } } }],
  ['message', { message: SECRET }],
  ['user', { user: { email: SECRET } }],
])('removes the %s field from an event', (_name, event) => {
  expect(JSON.stringify(filterEvent(event))).not.toContain(SECRET);
});

it('keeps the message and stack of a programming error', () => {
  const exception = {
    type: 'TypeError',
    value: "Cannot read property 'id' of undefined",
    stacktrace: { frames: [{ function: 'pullChanges', lineno: 44 }] },
  };

  expect(filterEvent({ exception: { values: [exception] } })).toEqual({
    exception: { values: [exception] },
  });
});
