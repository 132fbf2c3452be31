import * as Sentry from '@sentry/react-native';
import { isExpectedError } from './errors';

const URL_PATTERN = /\b[a-z][a-z\d+.-]*:\/\/\S+/gi;
const COORDINATE_PATTERN = /-?\d{1,3}\.\d{3,}/g;

function redactText(text: string | undefined): string | undefined {
  return text?.replace(URL_PATTERN, '[url]').replace(COORDINATE_PATTERN, '[coordinate]');
}

/** URLs can carry tokens and messages can carry positions; neither may leave the phone. */
function redactEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const values = event.exception?.values?.map((exception) => ({
    ...exception,
    value: redactText(exception.value),
  }));
  return {
    ...event,
    request: undefined,
    extra: undefined,
    message: redactText(event.message),
    exception: { values },
  };
}

export function startCrashReports(dsn: string | undefined): void {
  // Breadcrumbs record URLs and console output.
  if (dsn) Sentry.init({ dsn, sendDefaultPii: false, maxBreadcrumbs: 0, beforeSend: redactEvent });
}

/** Reports a defect. Refusals and lost connections are not defects. */
export function reportError(error: unknown): void {
  if (isExpectedError(error)) return;
  console.error(error);
  Sentry.captureException(error);
}
