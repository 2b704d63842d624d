import { useEffect, useState } from 'react';
import { subscribeToTime } from './subscribeToTime';

/** Returns the current time in milliseconds, updated often enough for labels such as "4 min". */
export function useNow() {
  const [now, setNow] = useState(Date.now);
  useEffect(() => subscribeToTime(() => setNow(Date.now())), []);
  return now;
}
