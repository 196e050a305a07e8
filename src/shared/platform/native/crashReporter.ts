import * as Sentry from '@sentry/react-native';

import type { CrashReporter } from '../system';

/** Drizzle appends a failed statement's parameters, which can hold notes and document text. */
function removeQueryParameters(message: string | undefined): string | undefined {
  return message?.replace(/\nparams:[\s\S]*/, '');
}

function removeUserContent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const values = event.exception?.values?.map(exception => ({
    ...exception,
    value: removeQueryParameters(exception.value),
  }));
  return { ...event, exception: { values }, request: undefined, extra: undefined, breadcrumbs: [] };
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
