import ArrowUp from 'lucide-react-native/icons/arrow-up';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MAX_STOPS } from '#rules/stops.js';
import { colors, radius, sizes, spacing } from '../../constants';
import { updateDraft } from '../../store/bookingDraft';
import { asRoundTrip, isRoundTrip, shortName, withoutStop, withStopAt } from '../../utils/draft';
import { formatMinutes } from '../../utils/format';
import { Chip, ChipRow, IconButton, Row, Stack, Text, Touchable } from '../common';
import { EndDot } from './EndDot';

const STAYS_MIN = [0, 5, 15, 30, 45, 60, 90, 120, 150, 180, 240, 300, 360, 420, 480, 540, 600, 660];

function Stop({ booking, index, onEdit }) {
  const { t } = useTranslation();
  const { stops } = booking;
  const stop = stops[index];
  const name = shortName(stop);
  const shorter = STAYS_MIN.findLast((minutes) => minutes < stop.stayMin);
  const longer = STAYS_MIN.find((minutes) => minutes > stop.stayMin);
  const stayButton = (stayMin) => ({
    variant: 'quiet',
    disabled: stayMin === undefined,
    onPress: () => updateDraft({ stops: withStopAt(stops, index, { ...stop, stayMin }) }),
  });
  const bringForward = () =>
    updateDraft({ stops: withStopAt(withStopAt(stops, index, stops[index - 1]), index - 1, stop) });

  return (
    <Stack gap="none" style={styles.stop}>
      <Row gap="none">
        <Touchable
          label={`${t('stops.numbered', { number: index + 1 })}, ${stop.address}`}
          onPress={() => onEdit('stop', index)}
          style={styles.place}
        >
          <EndDot end="stop" />
          <Text variant="strong" numberOfLines={2}>
            {name}
          </Text>
        </Touchable>
        {index > 0 && (
          <IconButton
            icon={ArrowUp}
            variant="plain"
            label={t('stops.earlier', { name })}
            onPress={bringForward}
          />
        )}
        <IconButton
          icon={X}
          variant="plain"
          label={t('stops.remove', { name })}
          onPress={() => updateDraft(withoutStop(booking, index))}
        />
      </Row>
      <Row gap="xs">
        <Text color="textMuted" style={styles.waits}>
          {t('stops.waits')}
        </Text>
        <IconButton icon={Minus} label={t('stops.shorter', { name })} {...stayButton(shorter)} />
        <Text variant="strong" center aria-live="polite" style={styles.stay}>
          {formatMinutes(stop.stayMin)}
        </Text>
        <IconButton icon={Plus} label={t('stops.longer', { name })} {...stayButton(longer)} />
      </Row>
    </Stack>
  );
}

export function StopChoice({ booking, airport, onEdit }) {
  const { t } = useTranslation();
  const { pickup, stops, drop } = booking;
  if (!pickup || !drop) return null;
  return (
    <Stack gap="sm">
      {stops.map((stop, index) => (
        <Stop key={`${index} ${stop.address}`} booking={booking} index={index} onEdit={onEdit} />
      ))}
      {stops.length < MAX_STOPS && (
        <ChipRow wrap>
          <Chip
            icon={MapPinPlus}
            label={t('stops.add')}
            onPress={() => onEdit('stop', stops.length)}
          />
          {!airport && !isRoundTrip(booking) && (
            <Chip
              icon={Repeat}
              label={t('stops.roundTrip')}
              onPress={() => updateDraft(asRoundTrip(booking))}
            />
          )}
        </ChipRow>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  stop: {
    padding: spacing.sm,
    paddingTop: 0,
    paddingLeft: spacing.lg,
    borderRadius: radius.lg,
    borderWidth: sizes.outline,
    borderColor: colors.hairline,
  },
  place: {
    flex: 1,
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  waits: { flex: 1 },
  stay: { minWidth: 64 },
});
