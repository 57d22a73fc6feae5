import { useQuery } from '@tanstack/react-query';
import { staleOn } from '../../lib/staleness';
import * as incidents from '../../services/incidents';
import { useWrite } from '../common/useWrite';
import { rememberTrip, tripListsKey } from './useTrips';

const ridesKey = (tripId) => ['unrecordedRides', tripId];
staleOn(['trip'], ({ tripId }) => ridesKey(tripId));

const useTripWrite = (post, id) =>
  useWrite((value) => post(id, value), { onSuccess: rememberTrip });

export const useDelay = (id) => useTripWrite(incidents.postDelay, id);
export const useFlightDelay = (id) => useTripWrite(incidents.postFlightDelay, id);
export const useFreeMove = (id) => useTripWrite(incidents.postFreeMove, id);
export const useNoShow = (id) => useTripWrite(incidents.postNoShow, id);
export const useRecordDriven = (id) => useTripWrite(incidents.postDriven, id);

export const useTripsOnFlight = (id) =>
  useQuery({
    queryKey: [...tripListsKey, 'flight', id],
    queryFn: () => incidents.fetchTripsOnFlight(id),
    gcTime: 0,
  });

export const useUnrecordedRides = (id) =>
  useQuery({
    queryKey: ridesKey(id),
    queryFn: () => incidents.fetchUnrecordedRides(id),
    gcTime: 0,
  });
