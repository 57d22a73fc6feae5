import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { alertTitle } from '#rules/alerts.js';
import { colors, sizes, spacing } from '../../constants';
import { i18n } from '../../i18n';
import { dotted, personName, routeText } from '../../utils/desk';
import { formatDateTime } from '../../utils/format';
import { spacedPhone } from '../../utils/phone';
import { Badge, Button, Card, IconButton, IconDisc, Row, Stack, Text, Touchable } from '../common';
import { factsOf, lookOf } from './kinds';

const TONES = { urgent: 'danger', soon: 'warning', later: 'neutral' };

function contactText(person, role = person?.role) {
  if (!person) return null;
  const phone = spacedPhone(person.phone).replaceAll(' ', '\u00A0');
  return `${personName(person)} (${i18n.t(`role.${role}`).toLowerCase()}) ${phone}`.trim();
}

function Outcome({ alert: { closedAt, closedByName, note } }) {
  const { t } = useTranslation();
  const how =
    note === null
      ? t('alerts.closedItself')
      : t('alerts.closedBy', { name: closedByName || t('role.operator') });
  return <Text variant="small">{dotted(formatDateTime(closedAt), how, note)}</Text>;
}

/** In a list it says whom it is about, and `onOpen` shows its trip. `inLine` puts the buttons beside it. */
export function AlertCard({ alert, remedies, listed, inLine, selected, onOpen, onClose }) {
  const { t } = useTranslation();
  const { kind, urgency, trip, closedAt } = alert;
  const tone = closedAt ? 'neutral' : TONES[urgency];
  const subject = dotted(
    ...(listed && trip ? [formatDateTime(trip.pickupAt), routeText(trip), trip.flightNumber] : []),
    ...factsOf(alert),
  );
  const people =
    listed &&
    (alert.threadId
      ? contactText(alert.rider)
      : dotted(contactText(alert.rider, 'rider'), contactText(alert.driver, 'driver')));
  const closing = { label: t('alerts.close'), onPress: onClose };
  const Summary = onOpen ? Touchable : View;

  return (
    <Card
      testID="alert"
      selected={selected}
      style={[
        styles.card,
        inLine && styles.inLine,
        tone === 'danger' && !selected && styles.urgent,
      ]}
    >
      <Summary style={[styles.summary, inLine && styles.grow]} {...(onOpen && { onPress: onOpen })}>
        <IconDisc icon={lookOf(kind).icon} tone={tone} />
        <Stack gap="none" grow>
          <Row wrap gap="sm" style={styles.title}>
            <Text variant="strong">{alertTitle(kind, i18n.language)}</Text>
            {tone === 'danger' && <Badge tone={tone} label={t('alerts.isUrgent')} />}
          </Row>
          {subject ? <Text variant="smallStrong">{subject}</Text> : null}
          {closedAt ? (
            <Outcome alert={alert} />
          ) : (
            <Text variant="small">{t(`alerts.advice.${kind}`)}</Text>
          )}
          {people ? (
            <Text variant="small" color="textMuted">
              {people}
            </Text>
          ) : null}
        </Stack>
      </Summary>
      {onClose && (
        <Row gap="sm">
          {remedies.map((remedy, index) => (
            <Button
              key={remedy.label}
              small
              variant={index === 0 ? 'filled' : 'outline'}
              style={styles.remedy}
              {...remedy}
            />
          ))}
          {inLine || remedies.length === 0 ? (
            <Button small variant="ghost" {...closing} />
          ) : (
            <IconButton variant="quiet" icon={Check} {...closing} />
          )}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  inLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  urgent: { borderColor: colors.danger },
  summary: { minHeight: sizes.touch, flexDirection: 'row', gap: spacing.md },
  grow: { flexGrow: 1, flexShrink: 1, flexBasis: 440 },
  remedy: { flexGrow: 1, flexShrink: 1 },
  title: { rowGap: 0 },
});
