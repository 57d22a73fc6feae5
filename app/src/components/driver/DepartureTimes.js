import { useTranslation } from 'react-i18next';
import { MINUTE, msBetween, SECOND } from '#rules/time.js';
import { useNow } from '../../hooks/common/useNow';
import { useAlarmHindrance } from '../../hooks/driver/useAlarms';
import { useDays } from '../../hooks/driver/useDays';
import { goOnline } from '../../hooks/driver/useDutyControls';
import { clockGap } from '../../lib/duty/clock';
import { useDuty } from '../../store/duty';
import { dayBeforePickup, needsOnline } from '../../utils/agenda';
import { formatClock, formatDateTime, formatMinutes } from '../../utils/format';
import { Notice, Row, Stack, Text } from '../common';

const TICK_MS = 5 * SECOND;
const COUNTDOWN_FROM_MIN = 60;

function Time({ label, value, caption, color }) {
  return (
    <Stack gap="none" grow>
      <Text variant="label" color={color}>
        {label}
      </Text>
      <Text variant="display" color={color}>
        {value}
      </Text>
      <Text variant="smallStrong" color={color}>
        {caption}
      </Text>
    </Stack>
  );
}

/** When to be online by and when to leave, large enough to be read on waking. */
export function DepartureTimes({ times: { leaveAt, onlineBy, pickupAt }, color }) {
  const { t } = useTranslation();
  const now = useNow(TICK_MS);
  const online = useDuty((duty) => duty.online);
  const leftMin = Math.ceil(msBetween(now, leaveAt) / MINUTE);
  const day = dayBeforePickup(leaveAt, pickupAt);
  const soon =
    leftMin > 0 ? t('departure.in', { day, duration: formatMinutes(leftMin) }) : t('departure.now');
  return (
    <Row top>
      {onlineBy && (
        <Time
          label={t('departure.onlineBy')}
          value={formatClock(onlineBy)}
          caption={
            online && needsOnline({ onlineBy }, now)
              ? t('departure.done')
              : dayBeforePickup(onlineBy, pickupAt)
          }
          color={color}
        />
      )}
      <Time
        label={t('departure.leaveAt')}
        value={formatClock(leaveAt)}
        caption={leftMin < COUNTDOWN_FROM_MIN ? soon : day}
        color={color}
      />
    </Row>
  );
}

/** With `offersSwitch` where the screen has no switch of its own. */
export function GoOnlineNotice({ times, offersSwitch }) {
  const { t } = useTranslation();
  const now = useNow(TICK_MS);
  const offline = useDuty((duty) => duty.accountId && !duty.online);
  if (!offline || !needsOnline(times, now)) return null;
  const overdue = msBetween(now, times.onlineBy) <= 0;
  return (
    <Notice
      tone={overdue ? 'danger' : 'warning'}
      title={t(overdue ? 'departure.goOnlineNow' : 'departure.goOnlineBy', {
        time: formatClock(times.onlineBy),
      })}
      action={offersSwitch && { label: t('duty.switch.off.title'), onPress: goOnline }}
    >
      {t('departure.orLose')}
    </Notice>
  );
}

/** Times that could not be read again may have moved. */
export function OldTimesNotice() {
  const { t } = useTranslation();
  const { isError, dataUpdatedAt } = useDays();
  if (!isError) return null;
  return (
    <Notice tone="neutral">
      {t('departure.asOf', { time: formatDateTime(dataUpdatedAt + clockGap()) })}
    </Notice>
  );
}

export function AlarmNotice() {
  const { t } = useTranslation();
  const hindrance = useAlarmHindrance();
  if (!hindrance) return null;
  const { kind, mend } = hindrance;
  return (
    <Notice
      tone={mend ? 'warning' : 'neutral'}
      action={mend && { label: t('duty.location.settings'), onPress: mend }}
    >
      {t(`departure.hindrance.${kind}`)}
    </Notice>
  );
}
