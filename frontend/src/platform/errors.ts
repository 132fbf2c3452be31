import { UserError } from '@packhorn/domain/user-error';

const OFFLINE_MESSAGE = "Can't reach Packhorn. Check your signal and try again.";
const WRONG_CREDENTIALS_MESSAGE = "That email and password don't match.";

const MESSAGES_BY_CODE: Record<string, string> = {
  unavailable: OFFLINE_MESSAGE,
  'permission-denied': "You don't have permission for this, or it's no longer open.",
  'functions/internal': OFFLINE_MESSAGE,
  'functions/deadline-exceeded': OFFLINE_MESSAGE,
  'functions/unavailable': OFFLINE_MESSAGE,
  'functions/unauthenticated': 'Sign in to do this.',
  'auth/network-request-failed': OFFLINE_MESSAGE,
  'auth/invalid-credential': WRONG_CREDENTIALS_MESSAGE,
  'auth/wrong-password': WRONG_CREDENTIALS_MESSAGE,
  'auth/user-not-found': WRONG_CREDENTIALS_MESSAGE,
  'auth/invalid-email': "That doesn't look like an email address.",
  'auth/email-already-in-use': 'That email already has an account. Sign in instead.',
  'auth/account-exists-with-different-credential':
    'That email signs in another way. Use the way you signed up.',
  'auth/weak-password': 'Choose a stronger password.',
  'auth/user-disabled': 'This account has been disabled.',
  'auth/too-many-requests': 'Too many tries. Wait a few minutes and try again.',
};

/** Codes with which our endpoints refuse a request; their messages are written for users. */
const ENDPOINT_REFUSAL_CODES = [
  'invalid-argument',
  'failed-precondition',
  'permission-denied',
  'not-found',
  'already-exists',
  'out-of-range',
].map((code) => `functions/${code}`);

/** Codes whose messages are also written for users, but where a later retry can succeed. */
const ENDPOINT_RETRY_CODES = ['functions/resource-exhausted', 'functions/aborted'];

export class OfflineError extends Error {
  readonly code = 'unavailable';
}

export function getErrorCode(error: unknown): string {
  return typeof error === 'object' && error !== null && 'code' in error ? String(error.code) : '';
}

/** Whether repeating the same request would fail in the same way. */
export function isPermanentRefusal(error: unknown): boolean {
  const code = getErrorCode(error);
  return (
    error instanceof UserError ||
    ['permission-denied', 'invalid-argument', ...ENDPOINT_REFUSAL_CODES].includes(code)
  );
}

function findUserMessage(error: unknown): string | undefined {
  const code = getErrorCode(error);
  const hasUserMessage =
    error instanceof UserError || [...ENDPOINT_REFUSAL_CODES, ...ENDPOINT_RETRY_CODES].includes(code);
  // The Functions SDK appends the HTTP status, as in "Sign in to do this. [401]".
  return hasUserMessage && error instanceof Error
    ? error.message.replace(/ \[\d+\]$/, '')
    : MESSAGES_BY_CODE[code];
}

export function isExpectedError(error: unknown): boolean {
  return findUserMessage(error) !== undefined;
}

export function describeError(error: unknown): string {
  return findUserMessage(error) ?? 'Something went wrong. Please try again.';
}
