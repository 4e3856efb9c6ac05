import type { Day } from '../days';

/** On this device's clock. A time that the clocks skip moves on with them; one they repeat is the first. */
export function localInstant(day: Day, time: string): string {
  const [year, month, date, hours, minutes] = `${day}-${time}`.split(/[-:]/).map(Number);
  return new Date(year!, month! - 1, date, hours, minutes).toISOString();
}
