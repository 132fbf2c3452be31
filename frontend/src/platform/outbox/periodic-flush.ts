import { SECOND_MS } from '@packhorn/domain/constants';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { flushOutboxWithin } from './background-flush';

const TASK_NAME = 'packhorn-outbox';
const TIMEOUT_MS = 25 * SECOND_MS;
const MIN_INTERVAL_MINUTES = 15;

/** Lets the system send what is still queued after the app was closed. */
export async function registerPeriodicFlush(): Promise<void> {
  if (Platform.OS === 'web') return;
  defineTask(TASK_NAME, async () => {
    await flushOutboxWithin(TIMEOUT_MS);
    return BackgroundTaskResult.Success;
  });
  await registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES });
}
