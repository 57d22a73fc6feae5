import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { keys } from '../lib/queryClient';
import { newRequestKey } from '../lib/requestKey';
import { cancelTrip } from '../services/history';
import * as operations from '../services/operations';
import { usePollInterval } from '../services/socket';
import { useChange } from './useChange';
import { usePagedQuery } from './usePagedQuery';

/** Flags and closures also change with the mere passing of time, which no event announces. */
const RECHECK_MS = 30_000;
const useRecheckInterval = () => usePollInterval(RECHECK_MS);

const BRIEFLY = { gcTime: 60_000 };

export const useBoard = (filters) =>
  usePagedQuery({
    ...BRIEFLY,
    queryKey: [...keys.allTrips, 'board', filters],
    fetchPage: (cursor) => operations.fetchBoard(filters, cursor),
    select: ({ pages }) => ({
      trips: pages.flatMap(({ trips }) => trips),
      counts: pages[0].counts,
    }),
    placeholderData: keepPreviousData,
    refetchInterval: useRecheckInterval(),
  });

export const useTripFile = (id) =>
  useQuery({
    ...BRIEFLY,
    queryKey: [...keys.allTrips, 'file', id],
    queryFn: () => operations.fetchTripFile(id),
    refetchInterval: useRecheckInterval(),
  });

export const useCandidates = (id) =>
  useQuery({
    queryKey: ['candidates', id],
    queryFn: () => operations.fetchCandidates(id),
    gcTime: 0,
  });

export const useTrace = (id, enabled) =>
  useQuery({ queryKey: ['trace', id], queryFn: () => operations.fetchTrace(id), enabled });

const useTripAction = (action, id) => useChange((body) => action(id, body), keys.allTrips);

export const useAssignDriver = (id) => useTripAction(operations.assignDriver, id);
export const useCancelAsOperator = (id) => useTripAction(cancelTrip, id);
export const useCompleteTrip = (id) => useTripAction(operations.completeTrip, id);
export const useAcknowledgeFlag = (id) => useTripAction(operations.acknowledgeFlag, id);

/** Until the server has said no, every try carries the same key, so a lost answer pays once. */
export function useRefund(id) {
  const [key, setKey] = useState(newRequestKey);
  return useChange(
    (refund) =>
      operations.refundTrip(id, refund, key).catch((error) => {
        if (error.refused) setKey(newRequestKey());
        throw error;
      }),
    keys.allTrips,
  );
}

export const useDrivers = (status) =>
  usePagedQuery({
    queryKey: [...keys.applications, status],
    field: 'drivers',
    fetchPage: (cursor) => operations.fetchDrivers(status, cursor),
  });

export const useDecideApplication = (id) =>
  useChange((approved) => operations.decideApplication(id, approved), keys.applications);

export const useStretches = () =>
  useQuery({
    queryKey: keys.closures,
    queryFn: operations.fetchStretches,
    refetchInterval: useRecheckInterval(),
  });

export const useGiveRoadOrder = () => useChange(operations.giveRoadOrder, keys.closures);
export const useWithdrawRoadOrder = () => useChange(operations.withdrawRoadOrder, keys.closures);
