import { reportError } from '../crash-reports';
import { refreshConnection } from '../network/connection';
import { getServices } from '../services';
import { flushOutbox } from './outbox';

type StartTasks = () => (Promise<void> | undefined)[];

async function flushAfterSignIn(startOtherTasks: StartTasks): Promise<void> {
  await Promise.all([getServices().firebase.auth.authStateReady(), refreshConnection()]);
  await Promise.all([flushOutbox(), ...startOtherTasks()]);
}

/** Uploads from a background task, which the system ends if it outlasts its allowance. Never rejects. */
export async function flushOutboxWithin(
  timeoutMs: number,
  startOtherTasks: StartTasks = () => [],
): Promise<void> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise((resolve) => (timer = setTimeout(() => resolve(null), timeoutMs)));
  await Promise.race([flushAfterSignIn(startOtherTasks).catch(reportError), timeout]);
  clearTimeout(timer);
}
