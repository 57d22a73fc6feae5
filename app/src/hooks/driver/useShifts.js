import { useQuery } from '@tanstack/react-query';
import { queryClient } from '../../lib/queryClient';
import { staleOn } from '../../lib/staleness';
import { changeDays, fetchRota, saveUsualWeek } from '../../services/shifts';
import { usePollInterval } from '../../services/socket';
import { useWrite } from '../common/useWrite';
import { daysKey } from './useDays';

const rotasKey = ['rota'];
const rotaKey = (driverId = 'own') => [...rotasKey, driverId];
staleOn(['plan'], rotasKey);

/** A driver's coming shifts, usual week and days off. Only an operator gives a `driverId`. */
export const useRota = (driverId) =>
  useQuery({
    queryKey: rotaKey(driverId),
    queryFn: () => fetchRota(driverId),
    refetchInterval: usePollInterval(),
  });

const useRotaChange = (send, driverId) =>
  useWrite((change) => send({ ...change, driverId }), {
    stale: [daysKey],
    onSuccess: (rota) => queryClient.setQueryData(rotaKey(driverId), rota),
  });

export const useWeekChange = (driverId) => useRotaChange(saveUsualWeek, driverId);
export const useDayChange = (driverId) => useRotaChange(changeDays, driverId);
