import { compareValues } from './compareValues';
import { foldText, parseTerms } from './textMatch';
// Hermes lacks Intl.supportedValuesOf, so the IANA names and their countries ship with the app.
import REGIONS_BY_ZONE from './timeZoneRegions.json';

/** @returns {{id: string, city: string, region: string | undefined}} */
export function describeTimeZone(id) {
  return { id, city: id.split('/').pop().replace(/_/g, ' '), region: REGIONS_BY_ZONE[id] };
}

/**
 * Returns the zones whose name or country contains every word of `query`: `pinnedIds` first,
 * listed or not, then the others by city.
 */
export function findTimeZones(query, pinnedIds) {
  const terms = parseTerms(query);
  const listedIds = Object.keys(REGIONS_BY_ZONE)
    .map(describeTimeZone)
    .sort((first, second) => compareValues(first.city, second.city))
    .map(({ id }) => id);
  return Array.from(new Set([...pinnedIds, 'UTC', ...listedIds]), describeTimeZone).filter(
    ({ id, region = '' }) => {
      const text = foldText(`${id} ${region}`);
      return terms.every((term) => text.includes(term));
    }
  );
}

/** Returns the time at `instant` as "Mon 14:05", or null if the device does not know the zone. */
export function formatTimeInZone(timeZone, instant) {
  const options = { timeZone, weekday: 'short', hour: '2-digit', minute: '2-digit' };
  try {
    return new Intl.DateTimeFormat('en-GB', options).format(instant);
  } catch {
    return null;
  }
}
