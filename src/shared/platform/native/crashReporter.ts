import * as Sentry from '@sentry/react-native';

import type { CrashReporter } from '../system';

// The engine writes these errors' messages, which name only identifiers. Any other message can
// quote users' text or a token: SQL parameters, validation issues, parser input, file names.
const TYPES_WITH_SAFE_MESSAGES = ['TypeError', 'ReferenceError'];

function removeUserContent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const values = event.exception?.values?.map(
    ({ type = 'Error', value, stacktrace, mechanism }) => ({
      type,
      value: TYPES_WITH_SAFE_MESSAGES.includes(type) ? value : undefined,
      stacktrace,
      mechanism,
    }),
  );
  return {
    ...event,
    exception: { values },
    breadcrumbs: undefined,
    extra: undefined,
    message: undefined,
    request: undefined,
    user: undefined,
  };
}

/** Without a dsn, Sentry is not started and nothing is sent. */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (!dsn) {
    return { reportError: (error, area) => console.warn(`Unexpected error in ${area}:`, error) };
  }
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    attachScreenshot: false,
    attachViewHierarchy: false,
    // Native crashes bypass beforeSend, so breadcrumbs (URLs, console output) are never recorded.
    maxBreadcrumbs: 0,
    beforeSend: removeUserContent,
  });
  return { reportError: (error, area) => void Sentry.captureException(error, { tags: { area } }) };
}
