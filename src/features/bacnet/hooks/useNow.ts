import { useEffect, useState } from 'react';

import { useIsScreenVisible } from './useBacnetRuntime';

const TICK_INTERVAL_MS = 1000;

/** Returns epoch milliseconds. While `isTimeShown` on a visible screen, renders the caller each second. */
export function useNow(isTimeShown: boolean): number {
  const [, setTickCount] = useState(0);
  const isTicking = useIsScreenVisible() && isTimeShown;
  useEffect(() => {
    if (!isTicking) {
      return undefined;
    }
    const timer = setInterval(() => setTickCount(count => count + 1), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isTicking]);
  return Date.now();
}
