import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebts } from '../../hooks/payment/useDebts';
import { formatCalendarDate } from '../../utils/format';
import { formatExactMoney } from '../../utils/money';
import { Badge, Button, ErrorNotice, ListRow, Row, Stack } from '../common';
import { WriteOffDialog } from '../operator/WriteOffDialog';
import { Section } from '../ui/Section';

function DebtRow({
  debt: { tripId, owed, charging, endedAt, riderName, riderDeleted },
  onWriteOff,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const who = riderDeleted ? t('reports.deleted') : riderName;
  return (
    <Row>
      <Stack grow>
        <ListRow
          title={formatExactMoney(owed)}
          subtitle={[who, formatCalendarDate(endedAt)].filter(Boolean).join(' · ')}
          onPress={() => navigation.navigate('BoardTrip', { tripId })}
        />
      </Stack>
      {charging > 0 ? (
        <Badge tone="warning" label={t('reports.withBank')} />
      ) : (
        <Button small variant="outline" label={t('writeOff.open')} onPress={onWriteOff} />
      )}
    </Row>
  );
}

/** All that is owed today, whatever the period. */
export function Debts() {
  const { t } = useTranslation();
  const { data: debts = [], error, refetch } = useDebts();
  const [chosen, setChosen] = useState(null);
  return (
    <>
      <ErrorNotice error={error} onRetry={refetch} />
      {debts.length > 0 && (
        <Section title={t('reports.debts')}>
          {debts.map((debt) => (
            <DebtRow key={debt.tripId} debt={debt} onWriteOff={() => setChosen(debt)} />
          ))}
        </Section>
      )}
      {chosen && (
        <WriteOffDialog
          tripId={chosen.tripId}
          amount={chosen.owed}
          onClose={() => setChosen(null)}
        />
      )}
    </>
  );
}
