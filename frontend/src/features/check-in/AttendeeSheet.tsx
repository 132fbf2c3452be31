import type { NamedRosterEntry } from '@packhorn/domain/check-in/roster';
import { formatMoney } from '@packhorn/domain/money/currency';
import { isPaid, sumAmounts, sumPaid } from '@packhorn/domain/payments/charge';
import type { Product } from '@packhorn/domain/products/product';
import type { Run } from '@packhorn/domain/runs/run';
import { Button } from '@/components/ui/Button';
import { askConfirmation } from '@/components/ui/confirm';
import { Sheet } from '@/components/ui/Sheet';
import { CartFields } from '../payments/CartFields';
import { ChargeList } from '../payments/ChargeList';
import { PaymentButtons } from '../payments/PaymentButtons';
import { useCart } from '../payments/use-cart';
import { useCheckInActions } from './check-in-actions';

interface Props {
  run: Run;
  entry: NamedRosterEntry;
  products: Product[];
  onClose: () => void;
}

export function AttendeeSheet({ run, entry, products, onClose }: Props) {
  const { name, userId, visitorName, attendances, charges } = entry;
  const actions = useCheckInActions(run);
  const cart = useCart(run, products, charges);
  const payer = attendances[0] && { attendanceId: attendances[0].id, userId, visitorName };
  const hasItemsToSell = cart.isFeeDue || products.length > 0;

  async function undoCheckIn(): Promise<void> {
    const cashCharges = charges.filter((charge) => charge.method === 'cash' && isPaid(charge));
    const consequences = [
      `${name} won't count as having been on this run.`,
      cashCharges.length > 0 &&
        `Their ${formatMoney(sumAmounts(cashCharges), run.currency)} comes off the cash total.`,
      sumPaid(charges, 'card') > 0 && "Their card payment stays: Packhorn can't refund it.",
    ];
    const isConfirmed = await askConfirmation({
      title: 'Undo this check-in?',
      message: consequences.filter(Boolean).join(' '),
      confirmLabel: 'Undo',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    cashCharges.forEach((charge) => actions.voidCash(name, charge));
    attendances.forEach(({ id }) => actions.undoCheckIn(name, id));
    onClose();
  }

  return (
    <Sheet
      title={name}
      onClose={onClose}
      footer={
        payer &&
        hasItemsToSell && <PaymentButtons run={run} name={name} payer={payer} cart={cart} onPaid={onClose} />
      }
    >
      <ChargeList run={run} name={name} charges={charges} />
      {payer && hasItemsToSell && <CartFields run={run} products={products} cart={cart} />}
      {payer && <Button variant="delete" label="Undo check-in" onPress={undoCheckIn} />}
    </Sheet>
  );
}
