import Info from 'lucide-react-native/icons/info';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_PASSENGERS } from '#rules/limits.js';
import { colors, radius, sizes, spacing } from '../../constants';
import { formatMinutes, formatMoney } from '../../utils/format';
import { Card, IconButton, Row, Skeleton, Stack, Text } from '../common';
import { VehicleArt } from './VehicleArt';

function availability({ fare, scheduled, tooSmall }, t) {
  if (tooSmall) return { text: t('options.tooSmall'), color: 'textMuted' };
  if (!fare) return null;
  if (fare.available) return { text: t('options.carFree'), color: 'successText' };
  if (fare.available === false) return { text: t('options.noCarFree'), color: 'warningText' };
  if (scheduled) return { text: t('options.priceAgreed'), color: 'textMuted' };
  if (fare.waitMin === null) return { text: t('options.nobodyNear'), color: 'warningText' };
  const wait = formatMinutes(Math.max(1, fare.waitMin));
  return { text: t('options.wait', { wait }), color: 'successText' };
}

/** One class and its fare. The fare is missing while `loading`, and when the trip is refused. */
export function VehicleCard({ vehicleClass, selected, loading, onPress, onBreakdown, ...state }) {
  const { t } = useTranslation();
  const { fare, tooSmall } = state;
  const name = t(`vehicleClass.${vehicleClass}`);
  const seats = MAX_PASSENGERS[vehicleClass];
  const note = availability(state, t);
  const price = fare && formatMoney(fare.total);
  const explained = selected && Boolean(fare);
  return (
    <View>
      <Card
        role="radio"
        aria-checked={selected}
        label={[name, t('options.seats', { count: seats }), note?.text, price]
          .filter(Boolean)
          .join(', ')}
        selected={selected}
        disabled={tooSmall}
        onPress={onPress}
        style={[styles.card, explained && styles.explained, tooSmall && styles.unavailable]}
      >
        <VehicleArt vehicleClass={vehicleClass} />
        <Row wrap spread gap="none" style={styles.words}>
          <Stack gap="none" style={styles.name}>
            <Row gap="xs" wrap>
              <Text variant="strong" style={styles.title}>
                {name}
              </Text>
              <Users size={sizes.iconSmall - 2} color={colors.textMuted} />
              <Text variant="small" color="textMuted">
                {seats}
              </Text>
            </Row>
            {note && (
              <Text variant="captionStrong" color={note.color}>
                {note.text}
              </Text>
            )}
            {!note && loading && <Skeleton width={72} height={12} style={styles.pending} />}
          </Stack>
          {price && (
            <Text variant="heading" color={selected ? 'brandDark' : 'text'}>
              {price}
            </Text>
          )}
          {!price && loading && <Skeleton width={52} height={20} />}
        </Row>
      </Card>
      {explained && (
        <View pointerEvents="box-none" style={styles.breakdown}>
          <IconButton
            icon={Info}
            variant="plain"
            label={t('options.breakdown')}
            onPress={onBreakdown}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    paddingLeft: spacing.sm,
    gap: spacing.sm,
    borderRadius: radius.lg,
  },
  explained: { paddingRight: sizes.touch - spacing.xs },
  unavailable: { opacity: 0.55 },
  words: { flex: 1 },
  name: { flexGrow: 1, flexShrink: 1 },
  title: { marginRight: spacing.xs },
  pending: { marginTop: spacing.xs },
  breakdown: { position: 'absolute', top: 0, bottom: 0, right: 0, justifyContent: 'center' },
});
