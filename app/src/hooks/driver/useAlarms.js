import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { findAlarmHindrance } from '../../lib/duty/alarmHindrance';
import { syncScheduled } from '../../lib/notifications';
import { useDuty } from '../../store/duty';
import { departureAlarms } from '../../utils/agenda';
import { useAgenda } from './useAgenda';

/** Read again on each return to the app, as from the system's settings. */
export const useAlarmHindrance = () =>
  useQuery({ queryKey: ['alarmHindrance'], queryFn: findAlarmHindrance, staleTime: 0 }).data;

/** Has the phone itself ring for each time to be online and to leave, so that no push is needed. */
export function useDepartureAlarms() {
  const { language } = useTranslation().i18n;
  const { query, days } = useAgenda();
  const online = useDuty((duty) => duty.online);
  const hindrance = useAlarmHindrance();
  const known = query.data !== undefined;
  // A permission that is given counts only for the alarms that are set after it.
  useEffect(() => {
    if (known) syncScheduled('departures', departureAlarms(days, online));
  }, [days, hindrance, known, language, online]);
}
