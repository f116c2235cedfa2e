/** The present time, for text such as "2 minutes ago" that has to keep up with it. */
import { useEffect, useReducer } from 'react';

export function useNow(everyMs: number): number {
  const [, tick] = useReducer((ticks: number) => ticks + 1, 0);
  useEffect(() => {
    const timer = setInterval(tick, everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return Date.now();
}
