import type { RosterCategory, RosterEntry } from '@packhorn/domain/check-in/roster';
import { formatMoney } from '@packhorn/domain/money/currency';
import { isPaid, sumAmounts } from '@packhorn/domain/payments/charge';
import { isFeeDue } from '@packhorn/domain/payments/line-items';
import type { Run } from '@packhorn/domain/runs/run';

const CATEGORY_LABELS: Record<RosterCategory, string> = {
  hare: 'Hare',
  going: 'Going',
  member: 'Member',
  follower: 'Follower',
  visitor: 'Visitor',
};

/** "Going" before check-in, and afterwards such as "In · £5.00 to pay · card failed". */
export function describeEntry({ category, attendances, charges }: RosterEntry, run: Run): string {
  const isCheckedIn = attendances.length > 0;
  const paidMinor = sumAmounts(charges.filter(isPaid));
  return [
    isCheckedIn ? 'In' : CATEGORY_LABELS[category],
    paidMinor > 0 && `paid ${formatMoney(paidMinor, run.currency)}`,
    isCheckedIn && isFeeDue(run, charges) && `${formatMoney(run.feeMinor, run.currency)} to pay`,
    charges.at(-1)?.status === 'failed' && 'card failed',
    charges.some(({ status }) => status === 'pending') && 'card unconfirmed',
  ]
    .filter(Boolean)
    .join(' · ');
}
