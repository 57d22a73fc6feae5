import { useTranslation } from 'react-i18next';
import { formatDateTime, formatMoney } from '../../utils/format';
import { Row, Stack, Text } from '../common';
import { Section } from '../ui/Section';

function Log({ title, entries }) {
  if (entries.length === 0) return null;
  return (
    <Section title={title}>
      {entries.map(({ at, what, detail, failed }, index) => (
        <Row key={index} top spread>
          <Stack gap="none" grow>
            <Text>{what}</Text>
            <Text variant="small" color={failed ? 'dangerText' : 'textMuted'}>
              {detail}
            </Text>
          </Stack>
          <Text variant="small" color="textMuted">
            {formatDateTime(at)}
          </Text>
        </Row>
      ))}
    </Section>
  );
}

/** What happened to a trip: its statuses, its offers and its money. */
export function TripLog({ trip: { history, offers, ledger } }) {
  const { t } = useTranslation();
  return (
    <>
      <Log
        title={t('tripFile.history')}
        entries={history.map(({ status, at, by }) => ({
          at,
          what: t(`status.${status}`),
          detail: t(`role.${by}`),
        }))}
      />
      <Log
        title={t('tripFile.offers')}
        entries={offers.map(({ driverName, sentAt, response }) => ({
          at: sentAt,
          what: driverName || t('role.driver'),
          detail: t(`tripFile.response.${response}`),
        }))}
      />
      <Log
        title={t('tripFile.ledger')}
        entries={ledger.map(({ kind, amount, status, createdAt }) => ({
          at: createdAt,
          what: `${t(`tripFile.entry.${kind}`)} ${formatMoney(amount, { exact: true })}`,
          detail: t(`tripFile.outcome.${status}`),
          failed: status === 'failed',
        }))}
      />
    </>
  );
}
