import { formatCount } from '@packhorn/domain/text/count';
import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { Banner } from '@/components/ui/Banner';
import { showToast } from '@/components/ui/toast';
import { useRefusedRecords } from '@/platform/outbox/outbox';

const REVIEW_ACTION = { label: 'Review', onPress: () => router.navigate('/not-sent') };

export function RefusedRecordsBanner() {
  const recordCount = useRefusedRecords().length;
  if (recordCount === 0) return null;
  return (
    <Banner
      icon="alert-circle"
      title={`${formatCount(recordCount, 'change')} not accepted`}
      message="Kept on this phone."
      action={REVIEW_ACTION}
    />
  );
}

/** Announces a new refusal on whichever screen is open. */
export function RefusalAnnouncer() {
  const recordCount = useRefusedRecords().length;
  const previousCount = useRef(recordCount);
  useEffect(() => {
    if (recordCount > previousCount.current) showToast("A change you made wasn't accepted.", REVIEW_ACTION);
    previousCount.current = recordCount;
  }, [recordCount]);
  return null;
}
