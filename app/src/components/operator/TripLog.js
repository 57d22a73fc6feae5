import { useTranslation } from 'react-i18next';
import { alertTitle } from '#rules/alerts.js';
import { i18n } from '../../i18n';
import { dotted } from '../../utils/desk';
import { formatClock, formatDateTime, formatMoney } from '../../utils/format';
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

/** A trip for now is booked by starting its search. */
function eventEntry({ type, at, by, actorName, driverName, data }, index) {
  const values = {
    driver: driverName || i18n.t('event.someDriver'),
    amount: formatMoney(data.amount ?? 0),
    stars: data.stars,
    stop: data.index + 1,
    time: (data.expectedAt ?? data.to) && formatClock(data.expectedAt ?? data.to),
    context: data.reason ?? (data.free ? 'free' : undefined),
  };
  const what =
    index === 0 && by === 'rider' ? i18n.t('event.booked') : i18n.t(`event.${type}`, values);
  return { at, what, detail: dotted(i18n.t(`role.${by}`), actorName) };
}

/** What happened to a trip: its events, its past alerts, its offers and its money. */
export function TripLog({ trip: { events, alerts, offers, ledger } }) {
  const { t } = useTranslation();
  return (
    <>
      <Log title={t('tripFile.history')} entries={events.map(eventEntry)} />
      <Log
        title={t('tripFile.pastAlerts')}
        entries={alerts
          .filter(({ closedAt }) => closedAt)
          .map(({ kind, closedAt, closedByName, note }) => ({
            at: closedAt,
            what: alertTitle(kind, i18n.language),
            detail: note === null ? t('alerts.closedItself') : dotted(closedByName, note),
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
