import { useEffect, useState } from 'react';

const UPDATE_INTERVAL_MS = 30000;

/** Returns the current time in milliseconds, updated often enough for labels such as "4 min". */
export function useNow() {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}
