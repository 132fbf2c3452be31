import { countCheckedIn, type Ledger } from '@packhorn/domain/check-in/ledger';
import { formatMoney } from '@packhorn/domain/money/currency';
import { CARD_CURRENCY } from '@packhorn/domain/payments/card-payment';
import { sumPaid } from '@packhorn/domain/payments/charge';
import { formatRunTitle, type Run } from '@packhorn/domain/runs/run';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { space } from '@/theme';

function Total({ label, value, testID }: { label: string; value: string; testID: string }) {
  return (
    <View accessible style={styles.total}>
      <Text testID={testID} variant="smallFigure" color="actionText">
        {value}
      </Text>
      <Text variant="label">{label}</Text>
    </View>
  );
}

export function TotalsCard({ run, ledger }: { run: Run; ledger: Ledger }) {
  return (
    <Card>
      <Text variant="rowTitle" numberOfLines={1}>
        {formatRunTitle(run)}
      </Text>
      <View style={styles.totals}>
        <Total testID="checked-in-total" label="In" value={String(countCheckedIn(ledger))} />
        <Total
          testID="cash-total"
          label="Cash"
          value={formatMoney(sumPaid(ledger.charges, 'cash'), run.currency)}
        />
        {run.currency === CARD_CURRENCY && (
          <Total
            testID="card-total"
            label="Card"
            value={formatMoney(sumPaid(ledger.charges, 'card'), run.currency)}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  totals: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  total: { flexGrow: 1, gap: 2 },
});
