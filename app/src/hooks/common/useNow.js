import { useEffect, useState } from 'react';
import { serverNow } from '../../lib/serverClock';

/** The server's time in epoch milliseconds, renewed at an interval. */
export function useNow(everyMs = 1000) {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    const timer = setInterval(() => setNow(serverNow()), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return now;
}
