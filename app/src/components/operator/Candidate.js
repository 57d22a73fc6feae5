import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../constants';
import { dotted, driverName, shortPlace } from '../../utils/desk';
import { formatMinutes } from '../../utils/format';
import { Badge, Card, Row, Text } from '../common';

function toneOf({ fits, assignable }) {
  if (fits) return 'success';
  return assignable ? 'warning' : 'neutral';
}

/** A driver in the assign list: whether the trip fits their day, why not, and where they would come from. */
export function Candidate({ candidate, chosen, onChoose }) {
  const { t } = useTranslation();
  const { vehicle, online, reason, from, etaMin, slackMin, lateMin, assignable, displaced } =
    candidate;
  const origin =
    from && (from.kind === 'position' ? t('assign.position') : shortPlace(from.address));
  const verdict = reason
    ? t(`assign.why.${reason}`, { time: formatMinutes(lateMin ?? 0) })
    : displaced.length > 0 && t('assign.replans', { count: displaced.length });
  const drive = dotted(
    from && etaMin !== null && t('assign.drive', { time: formatMinutes(etaMin), place: origin }),
    !reason && slackMin > 0 && t('assign.spare', { time: formatMinutes(slackMin) }),
  );
  return (
    <Card
      role="radio"
      aria-checked={chosen}
      selected={chosen}
      disabled={!assignable}
      onPress={onChoose}
      style={[styles.card, !assignable && styles.unfit]}
    >
      <Row spread gap="sm">
        <Text variant="strong" numberOfLines={1}>
          {driverName(candidate)}
        </Text>
        <Badge
          tone={toneOf(candidate)}
          label={t(`assign.short.${reason ?? (candidate.upgrade ? 'upgrade' : 'fits')}`)}
        />
      </Row>
      <Text variant="small" color="textMuted">
        {dotted(
          t(`vehicleClass.${vehicle.class}`),
          t('operate.seats', { count: vehicle.seats }),
          !vehicle.winterEquipped && t('operate.notWinter'),
          online ? t('operate.online') : t('operate.offline'),
        )}
      </Text>
      {drive ? <Text variant="small">{drive}</Text> : null}
      {verdict ? <Text variant="small">{verdict}</Text> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingVertical: spacing.md },
  unfit: { backgroundColor: colors.groundQuiet },
});
