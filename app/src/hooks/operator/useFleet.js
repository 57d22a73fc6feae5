import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { FIX_INTERVAL } from '#rules/limits.js';
import { staleOn } from '../../lib/staleness';
import * as fleet from '../../services/fleet';
import { usePollInterval } from '../../services/socket';
import { usePagedQuery } from '../common/usePagedQuery';
import { useWrite } from '../common/useWrite';

const driversKey = ['drivers'];
staleOn(['account'], driversKey);

export const useFleet = () =>
  useQuery({
    queryKey: ['fleet'],
    queryFn: fleet.fetchFleet,
    refetchInterval: useIsFocused() && FIX_INTERVAL,
  });

export const useDrivers = (status) =>
  usePagedQuery({
    queryKey: [...driversKey, 'list', status],
    field: 'drivers',
    fetchPage: (cursor) => fleet.fetchDrivers(status, cursor),
  });

export const useApplicationCount = () => useDrivers('pending').data?.length ?? 0;

export const useDriverFile = (id) =>
  useQuery({
    queryKey: [...driversKey, 'file', id],
    queryFn: () => fleet.fetchDriverFile(id),
    staleTime: 0,
    refetchInterval: usePollInterval(),
  });

const useDriverAction = (action, id) =>
  useWrite((input) => action(id, input), { stale: [driversKey] });

export const useDecideApplication = (id) => useDriverAction(fleet.decideApplication, id);
export const useSuspension = (id) => useDriverAction(fleet.setSuspension, id);
export const useDriverChange = (id) => useDriverAction(fleet.changeDriver, id);
