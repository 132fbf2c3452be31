import { formatMoney } from '@packhorn/domain/money/currency';
import { MAX_ITEMS_PER_PAYMENT } from '@packhorn/domain/payments/charge';
import type { Product } from '@packhorn/domain/products/product';
import type { Run } from '@packhorn/domain/runs/run';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { TextField } from '@/components/ui/TextField';
import type { Cart } from './use-cart';

export function CartFields({ run, products, cart }: { run: Run; products: Product[]; cart: Cart }) {
  return (
    <>
      <Field
        label="Paying for"
        errorMessage={
          cart.hasTooManyItems ? `Take at most ${MAX_ITEMS_PER_PAYMENT} items in one payment.` : null
        }
      >
        <ChipRow>
          {cart.isFeeDue && (
            <Chip
              label={`Run fee ${formatMoney(run.feeMinor, run.currency)}`}
              icon={cart.includesFee ? 'checkmark' : 'add'}
              isSelected={cart.includesFee}
              onPress={cart.toggleFee}
            />
          )}
          {products.map(({ id, name, priceMinor, currency }) => (
            <Chip
              key={id}
              label={`${name} ${formatMoney(priceMinor, currency)}`}
              icon={cart.productIds.includes(id) ? 'checkmark' : 'add'}
              isSelected={cart.productIds.includes(id)}
              onPress={() => cart.toggleProduct(id)}
            />
          ))}
        </ChipRow>
      </Field>
      {cart.includesFee && (
        <TextField
          label={`Their fee (${run.currency})`}
          hint="Change it for a concession paid in cash."
          inputMode="decimal"
          selectTextOnFocus
          value={cart.feeText}
          onChangeText={cart.setFeeText}
          errorMessage={cart.feeErrorMessage}
        />
      )}
    </>
  );
}
