import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BottomBar,
  Button,
  ErrorNotice,
  QueryState,
  Screen,
  SkeletonCards,
} from '../../components/common';
import { Debts } from '../../components/reports/Debts';
import { PeriodChoice, usualPeriods } from '../../components/reports/PeriodChoice';
import { Totals } from '../../components/reports/Totals';
import { useDownload } from '../../hooks/common/useDownload';
import { useTotals } from '../../hooks/payment/useTotals';

function CsvBar({ period: { from, to } }) {
  const { t } = useTranslation();
  const csv = useDownload(
    `/reports/trips.csv?from=${from}&to=${to}`,
    t('reports.fileName', { from, to }),
  );
  return (
    <BottomBar above={<ErrorNotice error={csv.error} />}>
      <Button
        icon={Download}
        label={t('reports.download')}
        loading={csv.isPending}
        onPress={csv.mutate}
      />
    </BottomBar>
  );
}

export function ReportsScreen() {
  const { t } = useTranslation();
  const [period, setPeriod] = useState(() => usualPeriods().thisMonth);
  const query = useTotals(period);
  return (
    <Screen quiet leading="menu" title={t('reports.title')} footer={<CsvBar period={period} />}>
      <PeriodChoice period={period} onChange={setPeriod} />
      <QueryState query={query} skeleton={<SkeletonCards />}>
        {(totals) => <Totals totals={totals} />}
      </QueryState>
      <Debts />
    </Screen>
  );
}
