import {
  createRunEndpoint,
  deleteRunEndpoint,
  getTimeZoneEndpoint,
  setRunCancelledEndpoint,
  updateRunEndpoint,
} from '@packhorn/domain/officers/run-editor';
import { deleteRun } from '../officers/delete-run';
import { requireManagedRun } from '../officers/require-managed-run';
import { changeRun, createRun, updateRun } from '../officers/save-run';
import { createHandler } from '../platform/api';
import type { BackendFeature } from '../platform/feature';
import { findTimeZone } from '../platform/time-zone';

export const runsFeature: BackendFeature = {
  handlers: [
    createHandler(createRunEndpoint, async (input, context) => {
      await createRun(context, input);
      return null;
    }),
    createHandler(updateRunEndpoint, async ({ runId, details }, context) => {
      await updateRun(context, runId, details);
      return null;
    }),
    createHandler(setRunCancelledEndpoint, async ({ runId, isCancelled }, context) => {
      await requireManagedRun(context, runId, 'admin');
      await changeRun(context, runId, (run) => ({
        ...run,
        cancelledAt: isCancelled ? (run.cancelledAt ?? context.now) : null,
      }));
      return null;
    }),
    createHandler(deleteRunEndpoint, async ({ runId }, context) => {
      await deleteRun(context, runId);
      return null;
    }),
    createHandler(getTimeZoneEndpoint, async (position) => findTimeZone(position)),
  ],
};
