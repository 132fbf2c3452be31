import type { Kennel } from '@packhorn/domain/kennels/kennel';
import type { ReactNode } from 'react';
import { DocumentScreen } from '@/components/ui/DocumentScreen';
import { useKennel } from './use-kennels';

export function KennelLoader({
  kennelId,
  children,
}: {
  kennelId: string;
  children: (kennel: Kennel) => ReactNode;
}) {
  return (
    <DocumentScreen remote={useKennel(kennelId)} title="Kennel">
      {children}
    </DocumentScreen>
  );
}
