import { localInstant } from '@sunpatch/rules/plan/localInstant';
import {
  comingReminders,
  dueReminders,
  nudgeTimeOf,
  REMINDER_SWITCHES,
} from '@sunpatch/rules/plan/reminders';
import { array, assert, integer, property } from 'fast-check';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';

beforeAll(() => void vi.stubEnv('TZ', 'America/New_York'));
afterAll(() => void vi.unstubAllEnvs());

const NOW = Date.parse('2027-01-21T12:00:00-05:00');
const LIVING_PET = { id: 'biscuit', status: 'living', passedOn: null, birthDate: '2012-06-02' };
const REMEMBERED_PET = { ...LIVING_PET, status: 'remembered', passedOn: '2027-01-20' };

const addHours = (hours) => new Date(NOW + hours * 3_600_000).toISOString();
const buildTask = (overrides) => ({
  id: 'pill',
  title: 'Pill',
  petId: 'biscuit',
  dueAt: addHours(2),
  remind: true,
  done: false,
  ...overrides,
});
const buildMilestone = (date, overrides) => ({
  id: date,
  petId: 'biscuit',
  title: 'Birthday',
  date,
  yearlyReminder: true,
  createdAt: '2020-01-01T00:00:00.000Z',
  ...overrides,
});
const buildSources = (overrides) => ({
  pets: [LIVING_PET],
  passings: [],
  tasks: [],
  milestones: [],
  doses: [],
  switchedOn: ['task_reminders', 'dose_reminders', 'milestone_reminders'],
  nudgeTime: '19:00',
  isTodayLogged: false,
  ...overrides,
});
const listUpcoming = (overrides) => comingReminders(buildSources(overrides), NOW);
const listDue = (overrides, now = NOW) => dueReminders(buildSources(overrides), now);
const getInstants = (reminders) => reminders.map(({ at }) => at);
const getDays = (reminders) => reminders.map(({ at }) => at.slice(0, 10));
const getIds = (reminders) => reminders.map(({ id }) => id);

describe('task reminders', () => {
  test('schedules an open task at dueAt', () => {
    expect(listUpcoming({ tasks: [buildTask()] })).toEqual([
      { id: 'pill', at: addHours(2), kind: 'task', petId: 'biscuit', subject: 'Pill' },
    ]);
  });

  test.each([
    ['is done', { done: true }],
    ['has remind off', { remind: false }],
    ['has no dueAt', { dueAt: null }],
    ['is already due', { dueAt: addHours(0) }],
    ['belongs to a deleted pet', { petId: 'deleted' }],
  ])('skips a task that %s', (_, overrides) => {
    expect(listUpcoming({ tasks: [buildTask(overrides)] })).toEqual([]);
  });

  test('skips every task when task_reminders is off', () => {
    expect(listUpcoming({ tasks: [buildTask()], switchedOn: [] })).toEqual([]);
  });

  test('returns the earliest 60 in order for any task list', () => {
    const hourOffsets = array(integer({ min: -20, max: 900 }), { maxLength: 400, size: 'max' });
    const returnsEarliest = property(hourOffsets, (offsets) => {
      const tasks = offsets.map((hours, id) => buildTask({ id: `${id}`, dueAt: addHours(hours) }));
      const futureInstants = offsets.filter((hours) => hours > 0).map(addHours);
      expect(getInstants(listUpcoming({ tasks }))).toEqual(futureInstants.sort().slice(0, 60));
    });
    assert(returnsEarliest, { seed: 4, numRuns: 50 });
  });
});

describe('milestone reminders', () => {
  test('fires at 09:00 local time', () => {
    const [reminder] = listUpcoming({ milestones: [buildMilestone('2020-07-04')] });
    expect(reminder.at).toBe('2027-07-04T13:00:00.000Z');
  });

  test('moves February 29 to February 28 in a non-leap year', () => {
    const reminders = listUpcoming({ milestones: [buildMilestone('2024-02-29')] });
    expect(getDays(reminders)).toEqual(['2027-02-28', '2028-02-29']);
  });

  test('skips a milestone with yearlyReminder off', () => {
    const milestones = [buildMilestone('2020-05-05', { yearlyReminder: false })];
    expect(listUpcoming({ milestones })).toEqual([]);
  });

  test('skips the years before a future milestone', () => {
    const reminders = listUpcoming({ milestones: [buildMilestone('2028-03-01')] });
    expect(getDays(reminders)).toEqual(['2028-03-01']);
  });
});

describe('a remembered pet', () => {
  const memorialSources = { pets: [REMEMBERED_PET], switchedOn: ['memorial_anniversaries'] };

  test.each([
    ['task', { tasks: [buildTask()] }],
    ['milestone', { milestones: [buildMilestone('2012-06-02')] }],
    ['dose', { doses: [{ id: 'dose', at: addHours(1), kind: 'dose', petId: 'biscuit' }] }],
    ['nudge', { switchedOn: ['daily_nudge'] }],
  ])('loses its %s reminders', (kind, sources) => {
    expect(listUpcoming(sources)[0].kind).toBe(kind);
    expect(listUpcoming({ ...sources, pets: [REMEMBERED_PET] })).toEqual([]);
  });

  test('does not affect a task with no pet', () => {
    const tasks = [buildTask({ petId: null })];
    expect(getIds(listUpcoming({ pets: [REMEMBERED_PET], tasks }))).toEqual(['pill']);
  });

  test('has birthday and passing reminders when memorial_anniversaries is on', () => {
    expect(listUpcoming(memorialSources).slice(0, 2)).toMatchObject([
      { kind: 'birthday', at: '2027-06-02T13:00:00.000Z' },
      { kind: 'passing', at: '2028-01-20T14:00:00.000Z' },
    ]);
  });

  test('has one reminder when anniversaries share a day', () => {
    const milestones = [buildMilestone('2012-06-02'), buildMilestone('2027-01-20')];
    const reminders = listUpcoming({ ...memorialSources, milestones });
    expect(getDays(reminders)).toEqual(['2027-06-02', '2028-01-20', '2028-06-02', '2029-01-20']);
  });

  test('has no anniversary on passedOn itself', () => {
    expect(listDue({ pets: [REMEMBERED_PET], switchedOn: REMINDER_SWITCHES })).toEqual([]);
  });
});

describe('an undone passing', () => {
  const passings = [{ petId: 'biscuit', passedOn: null, updatedAt: addHours(-1) }];

  test('restores a future reminder', () => {
    expect(getIds(listUpcoming({ passings, tasks: [buildTask()] }))).toEqual(['pill']);
  });

  test('does not restore a reminder due before the undo', () => {
    expect(listDue({ passings, tasks: [buildTask({ dueAt: addHours(-5) })] })).toEqual([]);
  });
});

describe('the daily nudge', () => {
  const switchedOn = ['daily_nudge'];

  test('starts today at nudgeTime', () => {
    expect(listUpcoming({ switchedOn })[0].at).toBe(addHours(7));
  });

  test('starts tomorrow when today is logged', () => {
    expect(listUpcoming({ switchedOn, isTodayLogged: true })[0].at).toBe(addHours(24 + 7));
  });

  test('is scheduled at most seven days ahead', () => {
    expect(listUpcoming({ switchedOn }).at(-1).at).toBe(addHours(7 * 24 + 7));
  });

  test.each([
    ['07:45', '07:45'],
    [null, '19:00'],
    ['soon', '19:00'],
  ])('reads the stored time %s as %s', (storedTime, expected) => {
    expect(nudgeTimeOf(storedTime)).toBe(expected);
  });
});

describe('in-app reminders', () => {
  test('lists the last seven days, newest first', () => {
    const tasks = [-200, -30, 0, 1].map((hours) =>
      buildTask({ id: `${hours}`, dueAt: addHours(hours) }),
    );
    expect(getIds(listDue({ tasks }))).toEqual(['0', '-30']);
  });

  test('includes an anniversary from the start of its day', () => {
    const earlyMorning = Date.parse('2027-01-21T05:00:00-05:00');
    const reminders = listDue({ milestones: [buildMilestone('2015-01-21')] }, earlyMorning);
    expect(getDays(reminders)).toEqual(['2027-01-21']);
  });

  test('excludes an anniversary earlier than the milestone’s createdAt', () => {
    const milestones = [buildMilestone('2015-01-19', { createdAt: addHours(-1) })];
    expect(listDue({ milestones })).toEqual([]);
  });
});

describe('localInstant at a daylight saving transition', () => {
  test('moves a skipped time forward one hour', () => {
    expect(localInstant('2027-03-14', '02:30')).toBe('2027-03-14T07:30:00.000Z');
  });

  test('resolves a repeated time to its first occurrence', () => {
    expect(localInstant('2027-11-07', '01:30')).toBe('2027-11-07T05:30:00.000Z');
  });
});
