import { getServerTimeEndpoint } from '@packhorn/domain/server-time';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { type Firestore, getFirestore } from 'firebase-admin/firestore';
import { features } from './features';
import { createApiFunction, createHandler } from './platform/api';
import type { BackendContext, BackendServices } from './platform/services';

const serverTimeHandler = createHandler(getServerTimeEndpoint, async (_input, { now }) => now);

/** Builds every Cloud Function, keyed by its deployed name. `createServices` runs on the first request. */
export function createBackend(createServices: (db: Firestore) => BackendServices): Record<string, unknown> {
  const app = initializeApp();
  let context: BackendContext | undefined;

  function getContext(): BackendContext {
    const db = getFirestore(app);
    context ??= { ...createServices(db), db, auth: getAuth(app) };
    return context;
  }

  const handlers = [serverTimeHandler, ...features.flatMap((feature) => feature.handlers ?? [])];
  const functions = features.flatMap((feature) =>
    Object.entries(feature.createFunctions?.(getContext) ?? {}),
  );
  return { api: createApiFunction(handlers, getContext), ...Object.fromEntries(functions) };
}
