import { useEffect, useState } from 'react';

/** Returns epoch milliseconds, and renders the caller again each second. */
export function useNow(): number {
  const [, setTickCount] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setTickCount(count => count + 1), 1000);
    return () => clearInterval(timer);
  }, []);
  return Date.now();
}
