import { useQuery } from '@tanstack/react-query';
import { staleOn } from '../../lib/staleness';
import * as roads from '../../services/roads';
import { useWrite } from '../common/useWrite';
import { useRecheckInterval } from './useOperations';

const closuresKey = ['closures'];
staleOn(['roads'], closuresKey);

export const useStretches = () =>
  useQuery({
    queryKey: closuresKey,
    queryFn: roads.fetchStretches,
    refetchInterval: useRecheckInterval(),
  });

export const useGiveRoadOrder = () => useWrite(roads.giveRoadOrder, { stale: [closuresKey] });
export const useWithdrawRoadOrder = () =>
  useWrite(roads.withdrawRoadOrder, { stale: [closuresKey] });
export const useOpenRoad = () => useWrite(roads.openRoad, { stale: [closuresKey] });

/** The trips that an order would hit. Without an order, it asks nothing. */
export const useRoadOrderPreview = (order) =>
  useQuery({
    queryKey: ['roadOrderPreview', order],
    queryFn: () => roads.previewRoadOrder(order),
    enabled: Boolean(order),
    gcTime: 0,
  });
