import { useQuery } from '@tanstack/react-query';
import { staleOn } from '../../lib/staleness';
import * as operations from '../../services/operations';
import { useWrite } from '../common/useWrite';
import { useRecheckInterval } from './useOperations';

const closuresKey = ['closures'];
staleOn(['roads'], closuresKey);

export const useStretches = () =>
  useQuery({
    queryKey: closuresKey,
    queryFn: operations.fetchStretches,
    refetchInterval: useRecheckInterval(),
  });

export const useGiveRoadOrder = () => useWrite(operations.giveRoadOrder, { stale: [closuresKey] });
export const useWithdrawRoadOrder = () =>
  useWrite(operations.withdrawRoadOrder, { stale: [closuresKey] });
