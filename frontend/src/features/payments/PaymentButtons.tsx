import { formatMoney } from '@packhorn/domain/money/currency';
import {
  CARD_CURRENCY,
  CARDS_UNAVAILABLE_MESSAGE,
  findCardRefusal,
} from '@packhorn/domain/payments/card-payment';
import type { Payer } from '@packhorn/domain/payments/charge';
import type { Run } from '@packhorn/domain/runs/run';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { Text } from '@/components/ui/Text';
import { playSuccessHaptic } from '@/platform/haptics';
import { useIsOnline } from '@/platform/network/connection';
import { palette, space } from '@/theme';
import { useCheckInActions } from '../check-in/check-in-actions';
import { useOfficerServices } from '../officers/use-officer-services';
import { useCardPayment } from './use-card-payment';
import type { Cart } from './use-cart';

interface Props {
  run: Run;
  name: string;
  payer: Payer;
  cart: Cart;
  /** Must unmount this component, which records one cash payment at most. */
  onPaid: () => void;
}

function useCardRefusal(cart: Cart, currency: string): string | null {
  const isOnline = useIsOnline();
  const { hasPayments } = useOfficerServices();
  if (currency !== CARD_CURRENCY) return findCardRefusal(cart.totalMinor, currency);
  if (!hasPayments) return CARDS_UNAVAILABLE_MESSAGE;
  if (!isOnline) return 'Cards need a signal. Cash works without one.';
  if (!cart.isPayable) return null;
  return cart.hasCustomFee
    ? 'Cards take the listed prices only.'
    : findCardRefusal(cart.totalMinor, currency);
}

export function PaymentButtons({ run, name, payer, cart, onPaid }: Props) {
  const [cashPaymentId] = useState(randomUUID);
  const actions = useCheckInActions(run);
  const cardRefusal = useCardRefusal(cart, run.currency);
  const cardPayment = useCardPayment(completePayment);

  function completePayment(): void {
    playSuccessHaptic();
    onPaid();
  }

  function takeCash(): void {
    actions.takeCash(name, { paymentId: cashPaymentId, payer, items: cart.items });
    completePayment();
  }

  function chargeCard(): Promise<void> {
    return cardPayment.run({
      runId: run.id,
      attendanceId: payer.attendanceId,
      includesFee: cart.includesFee,
      productIds: cart.productIds,
      expectedTotalMinor: cart.totalMinor,
    });
  }

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <Text variant="label" style={styles.fill}>
          To pay
        </Text>
        <Text variant="smallFigure">{formatMoney(cart.totalMinor, run.currency)}</Text>
      </View>
      <ErrorText message={cardPayment.errorMessage} />
      <View style={styles.row}>
        <Button
          label="Cash"
          icon="cash"
          disabled={!cart.isPayable || cardPayment.isPending}
          onPress={takeCash}
          style={styles.fill}
        />
        <Button
          variant="secondary"
          label="Card"
          icon="card"
          disabled={!cart.isPayable || cardRefusal !== null}
          isPending={cardPayment.isPending}
          onPress={chargeCard}
          style={styles.fill}
        />
      </View>
      {cardRefusal !== null && <Text variant="caption">{cardRefusal}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: space.sm, paddingTop: space.sm, borderTopWidth: 1, borderTopColor: palette.hairline },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  fill: { flex: 1 },
});
