import { useMemo } from 'react';
import { i18n } from '../../i18n';
import { confirmReservations, declineReservation } from '../../services/shifts';
import { showBanner } from '../../store/banner';
import { daysAsDriven, departuresIn, proposedIn } from '../../utils/agenda';
import { useWrite } from '../common/useWrite';
import { tripListKey } from '../trip/useTrips';
import { daysKey, useDays } from './useDays';
import { useAssignedTrips } from './useDriving';

/** The driver's own `days`, and the `next` leg to leave for. */
export function useAgenda() {
  const query = useDays();
  const trips = useAssignedTrips().data;
  const days = useMemo(
    () => daysAsDriven(query.data?.days ?? [], trips ?? []),
    [query.data, trips],
  );
  return { query, days, next: days.flatMap(departuresIn)[0] };
}

export const useProposedCount = () => useDays().data?.days.flatMap(proposedIn).length ?? 0;

// The list holds the copy of each confirmed trip that is driven from where there is no signal.
const stale = [daysKey, tripListKey('upcoming')];

export const useConfirmation = () =>
  useWrite((legs) => confirmReservations(legs.map(({ reservationId }) => reservationId)), {
    stale,
    onSuccess({ gone }) {
      if (gone.length === 0) return;
      showBanner({ title: i18n.t('reservation.gone', { count: gone.length }), tone: 'warning' });
    },
  });

export const useDeclining = () =>
  useWrite(({ reservationId }) => declineReservation(reservationId), { stale });
