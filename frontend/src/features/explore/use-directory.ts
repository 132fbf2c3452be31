import { kennelSchema } from '@packhorn/domain/kennels/kennel';
import { useQuery } from '@/platform/firebase/use-live-data';

export function useDirectory() {
  return useQuery({ collection: 'kennels', schema: kennelSchema }, { cacheKey: 'directory' });
}
