import '@/i18n';

import { renderHook } from '@testing-library/react-native';

import { useAge } from '@/features/community/hooks/useAge';
import { useDueWords } from '@/hooks/useDueWords';
import { createFormats, FormatsContext } from '@/hooks/useFormats';

const formats = createFormats({ region: 'US', weekStart: 0, uses24HourClock: false });

function FormatsProvider({ children }) {
  return <FormatsContext value={formats}>{children}</FormatsContext>;
}

// A Saturday. Times in this file have no offset, so they are local in any time zone.
beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2026-01-10T12:00') });
});

test.each([
  ['2025-12-31T09:00', 'Dec 31, 2025'],
  ['2026-01-08T23:59', 'Jan 8'],
  ['2026-01-09T00:00', 'Yesterday'],
  ['2026-01-10T23:59', 'Today'],
  ['2026-01-11T00:00', 'Tomorrow'],
  ['2026-01-16T09:00', 'Fri'],
  ['2026-01-17T09:00', 'Jan 17'],
])('a task due at %s is labelled "%s"', (dueAt, expectedLabel) => {
  const { result } = renderHook(useDueWords, { wrapper: FormatsProvider });
  expect(result.current.day(dueAt)).toBe(expectedLabel);
});

test.each([
  ['2026-01-10T12:00:30', 'Just now'],
  ['2026-01-10T11:01', '59 min'],
  ['2026-01-09T12:01', '23 h'],
  ['2026-01-03T12:01', '6 d'],
  ['2026-01-03T12:00', 'Jan 3'],
])('a post created at %s is labelled "%s"', (createdAt, expectedLabel) => {
  const { result } = renderHook(useAge, { initialProps: createdAt, wrapper: FormatsProvider });
  expect(result.current).toBe(expectedLabel);
});
