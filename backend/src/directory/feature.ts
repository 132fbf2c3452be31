import type { BackendFeature } from '../platform/feature';
import { claimKennel } from './claims';
import { inviteHandlers } from './invites';
import { createKennelPage } from './kennel-page';
import { createKennel, updateKennel } from './listings';
import { createDirectoryTriggers } from './triggers';

export const directoryFeature: BackendFeature = {
  handlers: [createKennel, updateKennel, claimKennel, ...inviteHandlers],
  createFunctions(getContext) {
    const getDatabase = () => getContext().db;
    return { ...createDirectoryTriggers(getDatabase), kennelPage: createKennelPage(getDatabase) };
  },
};
