import { optionalText } from '../input/fields';

const ZONE_NAME = /^[A-Za-z]+(\/[\w+-]+){0,2}$/;

export function isTimeZone(name: string): boolean {
  try {
    return ZONE_NAME.test(name) && Boolean(new Intl.DateTimeFormat('en', { timeZone: name }));
  } catch {
    return false;
  }
}

/** Null on a device that is set to a bare offset, which names no place. */
export function localTimeZone(): string | null {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  return isTimeZone(timeZone) ? timeZone : null;
}

export const timeZoneField = optionalText(60).test(
  'zone',
  'That isn’t a time zone. Please use a name such as Europe/London.',
  (name) => !name || isTimeZone(name),
);
