import { kennelSchema } from '@packhorn/domain/kennels/kennel';
import { createDocumentLookup } from '@/platform/firebase/document-lookup';
import { useDocument } from '@/platform/firebase/use-live-data';

export const useKennels = createDocumentLookup('kennels', kennelSchema);

export function useKennel(kennelId: string | null) {
  return useDocument(kennelId ? { path: `kennels/${kennelId}`, schema: kennelSchema } : null, {
    cacheKey: `kennel-${kennelId}`,
  });
}
