import { useQuery } from '@tanstack/react-query';
import { fetchBilling, removeBilling, saveBilling } from '../../services/payments';
import { useWrite } from '../common/useWrite';

const billingKey = ['billing'];

export const useBilling = () => useQuery({ queryKey: billingKey, queryFn: fetchBilling });
export const useSaveBilling = () => useWrite(saveBilling, { stale: [billingKey] });
export const useRemoveBilling = () => useWrite(removeBilling, { stale: [billingKey] });
