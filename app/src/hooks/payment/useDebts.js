import { useQuery } from '@tanstack/react-query';
import { fetchDebt, fetchDebts, writeOffDebt } from '../../services/payments';
import { useWrite } from '../common/useWrite';
import { tripKey, tripListKey, tripListsKey } from '../trip/useTrips';
import { totalsKey } from './useTotals';

export const useOwnDebt = () =>
  useQuery({ queryKey: ['debt'], queryFn: fetchDebt, refetchOnMount: 'always' });

export const useDebts = () => useQuery({ queryKey: tripListKey('debts'), queryFn: fetchDebts });

export const useWriteOff = (id) =>
  useWrite(() => writeOffDebt(id), { stale: [tripKey(id), tripListsKey, totalsKey] });
