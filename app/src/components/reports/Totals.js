import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../utils/format';
import { formatExactMoney } from '../../utils/money';
import { Divider, ListRow, Stack, Text, ValueRow } from '../common';
import { Section } from '../ui/Section';

/** Shown only when there is any. */
const UNSETTLED = ['writtenOff', 'charging', 'refunding'];
const COUNTS = ['completed', 'cancelled', 'noDriver'];

const punctuality = (t, { onTime, timedPickups }) =>
  t('reports.share', {
    percent: Math.floor((100 * onTime) / timedPickups),
    part: formatNumber(onTime),
    whole: formatNumber(timedPickups),
  });

function MoneyRow({ name, cents, count, strong }) {
  const { t } = useTranslation();
  const label = t(`reports.${name}`, { number: count });
  // Adding zero turns minus zero, which would show its sign, into zero.
  return <ValueRow strong={strong} label={label} value={formatExactMoney(cents + 0)} />;
}

function Block({ name, note, children }) {
  const { t } = useTranslation();
  return (
    <Section title={t(`reports.${name}`)}>
      <Stack gap="sm">{children}</Stack>
      {note && (
        <Text variant="small" color="textMuted">
          {note}
        </Text>
      )}
    </Section>
  );
}

function DriverRow({ driver }) {
  const { t } = useTranslation();
  const facts = [
    t('reports.tripCount', { count: driver.completed }),
    driver.timedPickups > 0 &&
      t('reports.driverOnTime', { part: driver.onTime, whole: driver.timedPickups }),
  ];
  return (
    <ListRow
      title={driver.name || t('reports.deleted')}
      subtitle={facts.filter(Boolean).join(' · ')}
      right={<Text variant="strong">{formatExactMoney(driver.fares)}</Text>}
    />
  );
}

export function Totals({ totals }) {
  const { t } = useTranslation();
  const { charged, refunded, invoices, creditNotes, drivers } = totals;
  return (
    <>
      <Block name="money" note={t('reports.moneyNote')}>
        <MoneyRow name="charged" cents={charged} />
        <MoneyRow name="refunded" cents={-refunded} />
        <MoneyRow strong name="net" cents={charged - refunded} />
        <MoneyRow name="vat" cents={totals.vat} />
        <Divider />
        <MoneyRow name="owed" cents={totals.owed} />
        {UNSETTLED.filter((name) => totals[name] > 0).map((name) => (
          <MoneyRow key={name} name={name} cents={totals[name]} />
        ))}
      </Block>
      <Block name="trips">
        {COUNTS.map((name) => (
          <ValueRow key={name} label={t(`reports.${name}`)} value={formatNumber(totals[name])} />
        ))}
        {totals.timedPickups > 0 && (
          <ValueRow label={t('reports.onTime')} value={punctuality(t, totals)} />
        )}
      </Block>
      <Block name="paper" note={t('reports.paperNote')}>
        <MoneyRow name="invoices" count={invoices.count} cents={invoices.amount} />
        <MoneyRow name="creditNotes" count={creditNotes.count} cents={-creditNotes.amount} />
        <MoneyRow name="vat" cents={invoices.vat - creditNotes.vat} />
      </Block>
      {drivers.length > 0 && (
        <Block name="drivers">
          {drivers.map((driver) => (
            <DriverRow key={driver.id} driver={driver} />
          ))}
        </Block>
      )}
    </>
  );
}
