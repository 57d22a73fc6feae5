import { useQuery } from '@tanstack/react-query';
import { keys } from '../lib/queryClient';
import { usePollInterval } from '../services/socket';
import * as support from '../services/support';
import { useChange } from './useChange';
import { usePagedQuery } from './usePagedQuery';

/** A rider's own threads, or for an operator all those that have this `status`. */
export const useThreads = (status) =>
  usePagedQuery({
    queryKey: [...keys.threads, 'list', status],
    field: 'threads',
    fetchPage: (cursor) => support.fetchThreads(status, cursor),
  });

export const useThread = (id) =>
  useQuery({
    queryKey: keys.thread(id),
    queryFn: () => support.fetchThread(id),
    refetchInterval: usePollInterval(),
  });

export const useStartThread = () => useChange(support.startThread, keys.threads);
export const useReply = (id) => useChange((body) => support.replyToThread(id, body), keys.threads);
export const useCloseThread = (id) => useChange(() => support.closeThread(id), keys.threads);
