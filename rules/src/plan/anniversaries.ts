import { isDay } from '../days';
import type { Day, DayRange } from '../days';

const yearOf = (day: Day): number => Number(day.slice(0, 4));

/** February 29 is remembered on February 28 in other years. */
function anniversaryIn(day: Day, year: number): Day {
  const sameDate = `${year}${day.slice(4)}`;
  return isDay(sameDate) ? sameDate : `${year}-02-28`;
}

/** The days in a range on which a date comes round, the date itself included. */
export function anniversariesWithin(day: Day, { from, to }: DayRange): Day[] {
  const days: Day[] = [];
  for (let year = Math.max(yearOf(day), yearOf(from)); year <= yearOf(to); year += 1) {
    days.push(anniversaryIn(day, year));
  }
  return days.filter((each) => each >= from && each <= to);
}
