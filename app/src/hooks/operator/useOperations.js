import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { staleOn } from '../../lib/staleness';
import { postCancellation } from '../../services/trips';
import * as operations from '../../services/operations';
import { usePollInterval } from '../../services/socket';
import { usePagedQuery } from '../common/usePagedQuery';
import { useWrite } from '../common/useWrite';
import { tripListsKey } from '../trip/useTrips';

/** The day and closures also change with the mere passing of time, which no event announces. */
const RECHECK_MS = 30_000;
export const useRecheckInterval = () => usePollInterval(RECHECK_MS);

const BRIEFLY = { gcTime: 60_000 };

export const useBoard = (filters) =>
  usePagedQuery({
    ...BRIEFLY,
    queryKey: [...tripListsKey, 'board', filters],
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
    queryKey: [...tripListsKey, 'file', id],
    queryFn: () => operations.fetchTripFile(id),
    staleTime: 0,
    refetchInterval: useRecheckInterval(),
  });

const timelineKey = [...tripListsKey, 'timeline'];
const candidatesKey = [...tripListsKey, 'candidates'];
staleOn(['plan', 'account'], timelineKey);
staleOn(['plan'], candidatesKey);
staleOn(['plan'], [...tripListsKey, 'board']);
staleOn(['plan', 'message'], [...tripListsKey, 'file']);

export const useTimeline = (date) =>
  useQuery({
    ...BRIEFLY,
    queryKey: [...timelineKey, date],
    queryFn: () => operations.fetchTimeline(date),
    refetchInterval: useRecheckInterval(),
  });

export const useCandidates = (id) =>
  useQuery({
    queryKey: [...candidatesKey, id],
    queryFn: () => operations.fetchCandidates(id),
    enabled: Boolean(id),
    staleTime: 0,
    gcTime: 0,
  });

export const useTrace = (id, enabled) =>
  useQuery({ queryKey: ['trace', id], queryFn: () => operations.fetchTrace(id), enabled });

const useTripAction = (action, id) =>
  useWrite((body) => action(id, body), { stale: [tripListsKey] });

export const useAssignDriver = (id) => useTripAction(operations.postAssignment, id);
export const useCancelAsOperator = (id) => useTripAction(postCancellation, id);
export const useCompleteTrip = (id) => useTripAction(operations.postCompletion, id);
export const useUnassignDriver = (id) => useTripAction(operations.postRemoval, id);
