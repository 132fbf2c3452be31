import { formatMoney } from '@packhorn/domain/money/currency';
import { settleCardPaymentEndpoint } from '@packhorn/domain/payments/card-payment';
import type { Charge } from '@packhorn/domain/payments/charge';
import type { Run } from '@packhorn/domain/runs/run';
import { Button } from '@/components/ui/Button';
import { askConfirmation } from '@/components/ui/confirm';
import { ErrorText } from '@/components/ui/ErrorText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { callApi } from '@/platform/firebase/call-api';
import { useAction } from '@/platform/use-action';
import type { PaletteColor } from '@/theme';
import { useCheckInActions } from '../check-in/check-in-actions';
import { useProfiles } from '../people/use-profiles';

const STATUS_STYLES: Record<Charge['status'], { label: string; icon?: IconName; color: PaletteColor }> = {
  paid: { label: 'Paid', color: 'good' },
  pending: { label: 'Unconfirmed', icon: 'hourglass', color: 'caution' },
  failed: { label: 'Failed', icon: 'close-circle', color: 'dangerText' },
  voided: { label: 'Undone', icon: 'arrow-undo', color: 'textMuted' },
};

interface Props {
  run: Run;
  /** The payer's name. */
  name: string;
  charges: Charge[];
}

export function ChargeList({ run, name, charges }: Props) {
  const actions = useCheckInActions(run);
  const officers = useProfiles(charges.flatMap(({ takenBy }) => takenBy ?? []));
  const settle = useAction((paymentId: string) =>
    callApi(settleCardPaymentEndpoint, { runId: run.id, paymentId }),
  );

  async function voidCash(charge: Charge): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: 'Undo this payment?',
      message: `${formatMoney(charge.amountMinor, charge.currency)} comes off the cash total.`,
      confirmLabel: 'Undo',
      isDestructive: true,
    });
    if (isConfirmed) actions.voidCash(name, charge);
  }

  function renderAction(charge: Charge) {
    const { method, status, paymentRef } = charge;
    if (method === 'cash' && status === 'paid') {
      return (
        <Button
          variant="link"
          label="Undo"
          aria-label={`Undo ${charge.name}`}
          onPress={() => voidCash(charge)}
        />
      );
    }
    if (status !== 'pending' || paymentRef === null) return null;
    return (
      <Button
        variant="link"
        label="Check"
        isPending={settle.isPending}
        onPress={() => settle.run(paymentRef)}
      />
    );
  }

  return (
    <>
      {charges.map((charge) => {
        const { label, icon, color } = STATUS_STYLES[charge.status];
        const officerName = officers.get(charge.takenBy ?? '')?.hashName;
        return (
          <ListRow
            key={charge.id}
            testID="charge"
            leading={<Icon name={icon ?? charge.method} color={color} />}
            title={`${charge.name} ${formatMoney(charge.amountMinor, charge.currency)}`}
            subtitle={[label, charge.method, officerName].filter(Boolean).join(' · ')}
            trailing={renderAction(charge)}
          />
        );
      })}
      <ErrorText message={settle.errorMessage} />
    </>
  );
}
