import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { chime } from '../../lib/chime';
import { staleOn } from '../../lib/staleness';
import { closeAlert, fetchAlerts, fetchClosedAlerts } from '../../services/alerts';
import { usePagedQuery } from '../common/usePagedQuery';
import { useWrite } from '../common/useWrite';
import { tripListsKey } from '../trip/useTrips';
import { useRecheckInterval } from './useOperations';

const alertsKey = ['alerts'];
staleOn(['alerts'], alertsKey);
staleOn(['alerts'], tripListsKey);

export const useAlerts = () =>
  useQuery({
    queryKey: [...alertsKey, 'open'],
    queryFn: fetchAlerts,
    refetchInterval: useRecheckInterval(),
    // The desk must ring behind another tab too.
    refetchIntervalInBackground: true,
  });

export function useAlertCount() {
  const counts = useAlerts().data?.counts ?? {};
  return Object.values(counts).reduce((total, count) => total + count, 0);
}

export const useClosedAlerts = () =>
  usePagedQuery({
    queryKey: [...alertsKey, 'closed'],
    field: 'alerts',
    fetchPage: fetchClosedAlerts,
  });

export const useCloseAlert = (id) =>
  useWrite((closing) => closeAlert(id, closing), { stale: [alertsKey, tripListsKey] });

/** Rings when an alert is new, or has become urgent, since the list was last read. */
export function useAlertSound() {
  const alerts = useAlerts().data?.alerts;
  const known = useRef(null);
  useEffect(() => {
    if (!alerts) return;
    const news = alerts.filter(
      ({ id, urgency }) => known.current && known.current.get(id) !== urgency,
    );
    known.current = new Map(alerts.map(({ id, urgency }) => [id, urgency]));
    if (news.length > 0) chime({ urgent: news[0].urgency === 'urgent' });
  }, [alerts]);
}
