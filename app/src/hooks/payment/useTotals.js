import { useQuery } from '@tanstack/react-query';
import { fetchTotals } from '../../services/payments';

export const totalsKey = ['totals'];

/** Read when asked for, and not at every trip's change: a long period is heavy to add up. */
export const useTotals = (period) =>
  useQuery({ queryKey: [...totalsKey, period], queryFn: () => fetchTotals(period), staleTime: 0 });
