export type DeviceLocale = {
  /** Two capital letters, such as `US`. */
  region: string | null;
  /** 0 is Sunday. */
  weekStart: number;
  /** Null leaves it to the region. */
  uses24HourClock: boolean | null;
};
