import { format } from 'date-fns/format';

import { getAgeToday } from '../../domain/activity';

/** Returns "Now", "4 min" or "2 h" for an instant from today, and `earlierFormat` otherwise. */
export function formatAge(t, instant, now, earlierFormat = 'HH:mm') {
  const age = getAgeToday(instant, now);
  return age ? t(`activity:age.${age.unit}`, { count: age.count }) : format(instant, earlierFormat);
}
