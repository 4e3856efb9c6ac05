import { calendarFileOf } from '@/features/tasks/services/calendarFile';

jest.mock('expo-crypto', () => ({ getRandomValues: (bytes) => bytes }));

const TASK = { id: 'task-1', title: 'Pill', dueAt: '2027-11-07T06:30:00.000Z' };

const unfoldLines = ({ text }) => text.replace(/\r\n[ \t]/g, '').split('\r\n');

// Hermes has no Web Crypto.
beforeEach(() => {
  Object.defineProperty(globalThis, 'crypto', { value: undefined, writable: true });
});

test('names the .ics file after the task', () => {
  expect(calendarFileOf(TASK)).toMatchObject({ name: 'Pill.ics', mimeType: 'text/calendar' });
});

test('starts the event at dueAt in UTC', () => {
  expect(unfoldLines(calendarFileOf(TASK))).toContain('DTSTART:20271107T063000Z');
});

test('uses the task id as the event UID', () => {
  expect(unfoldLines(calendarFileOf(TASK))).toContain('UID:task-1');
});

test('includes the description', () => {
  expect(unfoldLines(calendarFileOf(TASK, 'For Biscuit'))).toContain('DESCRIPTION:For Biscuit');
});

test('sets an alarm one minute before the event', () => {
  expect(unfoldLines(calendarFileOf(TASK))).toEqual(
    expect.arrayContaining(['BEGIN:VALARM', 'TRIGGER:-PT1M']),
  );
});

test('escapes iCalendar delimiters in the title', () => {
  const lines = unfoldLines(calendarFileOf({ ...TASK, title: 'Zoë; half, \\' }));
  expect(lines).toContain('SUMMARY:Zoë\\; half\\, \\\\');
});

test('folds a long title without splitting a surrogate pair', () => {
  const title = '🐾'.repeat(80);
  const text = Buffer.from(calendarFileOf({ ...TASK, title }).text).toString();
  expect(unfoldLines({ text })).toContain(`SUMMARY:${title}`);
});

test('replaces a line break in the title with a space', () => {
  const lines = unfoldLines(calendarFileOf({ ...TASK, title: 'Pill\rEND:VEVENT' }));
  expect(lines).toContain('SUMMARY:Pill END:VEVENT');
});
