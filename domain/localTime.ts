import memoize from 'lodash/memoize';
import moment, { type Moment } from 'moment';

export type DayPeriod = 'morning' | 'afternoon' | 'evening';

const getFormatter = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    }),
);

/**
 * Returns the wall-clock time of `instant` in `timeZone`, or else in the zone at launch. `Date`
 * cannot follow a zone change: Hermes caches the UTC offset, and React Native never resets it.
 */
export function getLocalTime(instant: Date, timeZone: string | undefined): Moment {
  if (timeZone === undefined) return moment(instant).locale('en');
  try {
    return moment.utc(getFormatter(timeZone).format(instant), 'M/D/YYYY h:mm A', 'en');
  } catch {
    // Intl throws a RangeError for a `timeZone` that its database lacks.
    return getLocalTime(instant, undefined);
  }
}

export function getDayPeriod(hour: number): DayPeriod {
  if (hour >= 5 && hour < 12) return 'morning';
  if (hour >= 12 && hour < 18) return 'afternoon';
  return 'evening';
}
