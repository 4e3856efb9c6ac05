import { checkInput } from '@sunpatch/rules/input/check';
import {
  dueAtOf,
  dueFieldsOf,
  suggestDay,
  suggestTime,
  taskFormSchema,
} from '@sunpatch/rules/plan/taskForm';
import { currentTasks, groupTasks, nextDue } from '@sunpatch/rules/plan/tasks';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';

beforeAll(() => void vi.stubEnv('TZ', 'America/New_York'));
afterAll(() => void vi.unstubAllEnvs());

/** `dayAndTime` is `DDTHH:mm` in January 2027, New York time. */
const parseLocalTime = (dayAndTime) => new Date(`2027-01-${dayAndTime}-05:00`);
const buildTask = (id, dayAndTime, overrides) => ({
  id,
  dueAt: dayAndTime && parseLocalTime(dayAndTime).toISOString(),
  petId: null,
  done: false,
  createdAt: '',
  updatedAt: '',
  ...overrides,
});
const getIds = (tasks) => tasks.map(({ id }) => id);

describe('task lists', () => {
  const pets = [
    { id: 'biscuit', status: 'living' },
    { id: 'juniper', status: 'remembered' },
  ];
  const tasks = currentTasks(
    [
      buildTask('undated', null),
      buildTask('tomorrow', '22T00:00'),
      buildTask('tonight', '21T23:59', { petId: 'biscuit' }),
      buildTask('completed', '01T09:00', { done: true }),
      buildTask('remembered-pet', '02T09:00', { petId: 'juniper' }),
      buildTask('noon', '21T12:00'),
      buildTask('morning', '21T08:00'),
    ],
    pets,
  );

  test('currentTasks excludes a remembered pet’s tasks', () => {
    expect(getIds(tasks)).not.toContain('remembered-pet');
  });

  test('nextDue returns the three earliest open tasks', () => {
    expect(getIds(nextDue(tasks))).toEqual(['morning', 'noon', 'tonight']);
  });

  test.each([
    ['overdue', ['morning']],
    ['today', ['noon', 'tonight']],
    ['later', ['tomorrow', 'undated']],
    ['done', ['completed']],
  ])('groupTasks at local noon fills "%s" with %j', (group, expectedIds) => {
    const groups = groupTasks(tasks, parseLocalTime('21T12:00').getTime());
    expect(getIds(groups[group])).toEqual(expectedIds);
  });
});

describe('due fields', () => {
  const secondOccurrenceOf0130 = '2027-11-07T06:30:00.000Z';

  test('unchanged fields preserve a dueAt in the repeated daylight saving hour', () => {
    const fields = dueFieldsOf(secondOccurrenceOf0130);
    expect(dueAtOf(fields, secondOccurrenceOf0130)).toBe(secondOccurrenceOf0130);
  });

  test('changed fields replace dueAt', () => {
    const fields = { day: '2027-11-07', time: '09:00' };
    expect(dueAtOf(fields, secondOccurrenceOf0130)).toBe('2027-11-07T14:00:00.000Z');
  });

  test.each([
    ['2027-01-22', '21T15:10', '09:00'],
    ['2027-01-21', '21T07:10', '09:00'],
    ['2027-01-21', '21T09:00', '10:00'],
    ['2027-01-21', '21T23:10', '23:59'],
  ])('suggestTime for %s at %s is %s', (day, now, expectedTime) => {
    expect(suggestTime(day, parseLocalTime(now))).toBe(expectedTime);
  });

  test.each([
    ['08:00', '2027-01-22'],
    ['18:00', '2027-01-21'],
  ])('suggestDay for %s at noon on January 21 is %s', (time, expectedDay) => {
    expect(suggestDay(time, parseLocalTime('21T12:00'))).toBe(expectedDay);
  });
});

describe('taskFormSchema', () => {
  function getInvalidFields(overrides) {
    const values = { title: 'Pill', remind: false, day: null, time: null, ...overrides };
    return Object.keys(checkInput(taskFormSchema, values).fields ?? {});
  }

  test('accepts a title alone', () => {
    expect(getInvalidFields({})).toEqual([]);
  });

  test('requires day when remind is on', () => {
    expect(getInvalidFields({ remind: true })).toEqual(['day']);
  });

  test('requires time when day is set', () => {
    expect(getInvalidFields({ day: '2027-01-21' })).toEqual(['time']);
  });
});
