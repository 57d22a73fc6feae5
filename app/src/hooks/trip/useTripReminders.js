import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { REMINDER_LEAD } from '#rules/limits.js';
import { after } from '#rules/time.js';
import { syncScheduled } from '../../lib/notifications';
import { formatClock } from '../../utils/format';
import { usePushesArrive } from '../account/usePushToken';
import { useTrips } from './useTrips';

/** Has the phone itself remind the rider of each scheduled trip, unless a push will. */
export function useTripReminders() {
  const { t } = useTranslation();
  const trips = useTrips('upcoming').data;
  const pushesArrive = usePushesArrive();
  useEffect(() => {
    if (!trips) return;
    const reminders = trips
      .filter(({ scheduledFor }) => scheduledFor && !pushesArrive)
      .map(({ id, scheduledFor }) => ({
        id,
        at: after(scheduledFor, -REMINDER_LEAD),
        title: t('notifications.reminder.title'),
        body: t('notifications.reminder.body', { time: formatClock(scheduledFor) }),
        data: { type: 'reminder', tripId: id },
      }));
    syncScheduled('reminders', reminders);
  }, [pushesArrive, t, trips]);
}
