import { getHistoryEndpoint } from '@packhorn/domain/history/history';
import { emailHistoryEndpoint } from '@packhorn/domain/history/history-export';
import { createHandler } from '../platform/api';
import type { BackendFeature } from '../platform/feature';
import { emailHistory } from './email-history';
import { readHistory } from './read-history';
import { setSelfAttendance } from './set-self-attendance';

export const historyFeature: BackendFeature = {
  handlers: [
    createHandler(getHistoryEndpoint, (_input, { db, caller, now }) => readHistory(db, caller.userId, now)),
    createHandler(emailHistoryEndpoint, async (_input, context) => {
      await emailHistory(context);
      return null;
    }),
    setSelfAttendance,
  ],
};
