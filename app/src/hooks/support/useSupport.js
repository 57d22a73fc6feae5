import { useQuery } from '@tanstack/react-query';
import { staleOn } from '../../lib/staleness';
import { usePollInterval } from '../../services/socket';
import * as support from '../../services/support';
import { dropSent } from '../../store/unsent';
import { usePagedQuery } from '../common/usePagedQuery';
import { useWrite } from '../common/useWrite';

const threadsKey = ['threads'];
staleOn(['thread'], threadsKey);

/** A user's own threads, or for an operator all those that have this `status`. */
export const useThreads = (status, options) =>
  usePagedQuery({
    queryKey: [...threadsKey, 'list', status],
    field: 'threads',
    fetchPage: (cursor) => support.fetchThreads(status, cursor),
    ...options,
  });

export const useWaitingCount = () =>
  useThreads('open', { select: ({ pages }) => pages[0].waiting }).data ?? 0;

export const useThread = (id) =>
  useQuery({
    queryKey: [...threadsKey, 'one', id],
    queryFn: () => support.fetchThread(id),
    refetchInterval: usePollInterval(),
  });

export const useStartThread = () => useWrite(support.startThread, { stale: [threadsKey] });
export const useReply = (id) =>
  useWrite((reply) => support.replyToThread(id, reply), {
    stale: [threadsKey],
    onSuccess: (_, { body }) => dropSent(id, body),
  });
export const useCloseThread = (id) =>
  useWrite(() => support.closeThread(id), { stale: [threadsKey] });
