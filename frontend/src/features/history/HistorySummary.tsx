import type { History } from '@packhorn/domain/history/history';
import {
  CHART_MONTH_COUNT,
  countHaredRuns,
  type KennelTotal,
  listKennelTotals,
  listMonthTotals,
} from '@packhorn/domain/history/statistics';
import { formatCount } from '@packhorn/domain/text/count';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { StatTile } from '@/components/ui/StatTile';
import { Text } from '@/components/ui/Text';
import { space } from '@/theme';
import { EmailHistoryButton } from './EmailHistoryButton';
import { MonthlyRunsChart } from './MonthlyRunsChart';
import { PriorRunsCard } from './PriorRunsCard';

const COLLAPSED_KENNEL_COUNT = 4;

const formatNumber = (value: number) => value.toLocaleString('en-GB');

function KennelTotalsCard({ totals }: { totals: KennelTotal[] }) {
  const [rowLimit, setRowLimit] = useState(COLLAPSED_KENNEL_COUNT);
  return (
    <Card title="Runs per kennel" icon="home" testID="kennel-totals">
      {totals.slice(0, rowLimit).map(({ kennelId, kennelName, runCount, haredCount }) => (
        <ListRow
          key={kennelId}
          title={kennelName}
          subtitle={haredCount > 0 ? `${formatCount(haredCount, 'trail')} hared` : undefined}
          trailing={<Text variant="smallFigure">{formatNumber(runCount)}</Text>}
        />
      ))}
      {totals.length > rowLimit && (
        <Button variant="link" label={`Show all ${totals.length}`} onPress={() => setRowLimit(Infinity)} />
      )}
    </Card>
  );
}

export function HistorySummary({ history, now }: { history: History; now: number }) {
  const { runs } = history;
  const kennelTotals = listKennelTotals(history);
  return (
    <>
      <View style={styles.tiles}>
        <StatTile
          testID="total-runs"
          value={formatNumber(runs.length)}
          label={runs.length === 1 ? 'Run' : 'Runs'}
        />
        <StatTile
          testID="total-kennels"
          value={formatNumber(kennelTotals.length)}
          label={kennelTotals.length === 1 ? 'Kennel' : 'Kennels'}
        />
        <StatTile testID="total-hared" value={formatNumber(countHaredRuns(runs))} label="Hared" />
      </View>
      {runs.length > 0 && (
        <>
          <Card title={`Last ${CHART_MONTH_COUNT} months`} icon="stats-chart">
            <MonthlyRunsChart totals={listMonthTotals(runs, now)} />
          </Card>
          <KennelTotalsCard totals={kennelTotals} />
        </>
      )}
      <PriorRunsCard recordedRunCount={runs.length} />
      <EmailHistoryButton />
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: space.sm },
});
