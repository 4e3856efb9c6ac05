import { doseSlots } from '@sunpatch/rules/care/doses';
import {
  couldRepeatDose,
  currentMedicines,
  medicineMarks,
  reschedule,
} from '@sunpatch/rules/care/medicines';
import { nextDueDays, REPEATS, scheduleSchema } from '@sunpatch/rules/care/schedule';
import { shiftDay } from '@sunpatch/rules/days';
import { checkInput } from '@sunpatch/rules/input/check';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { buildDose, buildMedicine, buildSchedule } from '../support/care';

const PET = { timeZone: 'UTC', passedOn: null };
const MARCH = { from: '2027-03-01', to: '2027-03-31' };
const TODAY = '2027-03-05';
const REST_OF_MARCH = { from: TODAY, to: MARCH.to };

const editSchedule = (medicine, changes, effectiveFrom = TODAY) => ({
  ...medicine,
  ...reschedule(medicine, { ...medicine.schedule, ...changes }, effectiveFrom),
});

function listDueTimes(medicine, range, doses = []) {
  const slots = doseSlots({ pet: PET, medicines: [medicine], doses }, range);
  return slots.map(({ day, time }) => `${day} ${time}`);
}

describe('in any sequence of schedule edits', () => {
  const dayArbitrary = fc.integer({ min: 1, max: 29 }).map((days) => shiftDay(MARCH.from, days));
  const scheduleArbitrary = fc.record({
    repeat: fc.constantFrom(...REPEATS),
    times: fc.subarray(['06:00', '08:00', '14:00', '20:00'], { minLength: 1 }),
    weekdays: fc.uniqueArray(fc.nat(6), { minLength: 1 }),
    everyDays: fc.integer({ min: 1, max: 5 }),
    startsOn: dayArbitrary,
  });
  const editsArbitrary = fc.array(fc.tuple(scheduleArbitrary, dayArbitrary), { minLength: 1 });

  function assertAfterEachEdit(assertion) {
    const property = fc.property(scheduleArbitrary, editsArbitrary, (initialSchedule, edits) => {
      let before = buildMedicine(initialSchedule);
      for (const [schedule, effectiveFrom] of edits) {
        const after = editSchedule(before, schedule, effectiveFrom);
        assertion({ before, after, schedule, effectiveFrom });
        before = after;
      }
    });
    fc.assert(property, { seed: 8 });
  }

  test('slots before the effective day are unchanged', () => {
    assertAfterEachEdit(({ before, after, effectiveFrom }) => {
      const range = { from: MARCH.from, to: shiftDay(effectiveFrom, -1) };
      expect(listDueTimes(after, range)).toEqual(listDueTimes(before, range));
    });
  });

  test('slots from the effective day follow the new schedule', () => {
    assertAfterEachEdit(({ after, schedule, effectiveFrom }) => {
      const range = { from: effectiveFrom, to: MARCH.to };
      expect(listDueTimes(after, range)).toEqual(listDueTimes(buildMedicine(schedule), range));
    });
  });
});

describe('the list of earlier schedules', () => {
  test('does not grow when an equivalent schedule is saved', () => {
    const medicine = editSchedule(buildMedicine(), { times: ['20:00', '08:00'], weekdays: [1] });
    expect(medicine.earlier).toEqual([]);
  });

  test('grows by one entry for several edits on one day', () => {
    const editedOnce = editSchedule(buildMedicine(), { times: ['09:00'] });
    const editedTwice = editSchedule(editedOnce, { times: ['10:00'] });
    expect(editedTwice.earlier).toEqual([buildSchedule({ until: '2027-03-04' })]);
  });
});

describe('a recorded dose', () => {
  const medicine = buildMedicine();
  const doses = [buildDose(medicine, TODAY, '08:00')];
  const getTodaysSlots = (medicines) =>
    doseSlots({ pet: PET, medicines, doses }, { from: TODAY, to: TODAY });

  test('keeps its time and amount after the medicine is edited', () => {
    const edited = { ...editSchedule(medicine, { times: ['09:00'] }), amount: 'The new amount' };
    expect(getTodaysSlots([edited])).toMatchObject([
      { time: '08:00', amount: 'As on the label' },
      { time: '09:00', amount: 'The new amount' },
    ]);
  });

  test('keeps its slot after the medicine is deleted', () => {
    expect(getTodaysSlots([])).toMatchObject([{ time: '08:00', name: 'Tablet' }]);
  });
});

describe('ending a medicine', () => {
  const medicine = buildMedicine();
  const endsToday = editSchedule(medicine, { endsOn: TODAY });
  const stoppedToday = editSchedule(medicine, { endsOn: TODAY, stopped: true });

  test('endsOn is inclusive', () => {
    expect(listDueTimes(endsToday, REST_OF_MARCH)).toEqual([`${TODAY} 08:00`, `${TODAY} 20:00`]);
  });

  test('stopped removes the unrecorded slots of the last day', () => {
    const doses = [buildDose(medicine, TODAY, '08:00')];
    expect(listDueTimes(stoppedToday, REST_OF_MARCH, doses)).toEqual([`${TODAY} 08:00`]);
  });

  test('stopped excludes it from currentMedicines on the last day', () => {
    expect(currentMedicines([endsToday, stoppedToday], TODAY)).toEqual([endsToday]);
  });

  test('a past endsOn also removes the later slots of earlier schedules', () => {
    const edited = editSchedule(buildMedicine({ times: ['08:00'] }), { times: ['09:00'] });
    const ended = editSchedule(edited, { endsOn: '2027-03-02' }, '2027-03-10');
    expect(listDueTimes(ended, MARCH)).toEqual(['2027-03-01 08:00', '2027-03-02 08:00']);
  });
});

describe('medicineMarks', () => {
  const medicine = buildMedicine({ startsOn: '2027-03-03' });

  test('marks each start and end of a medicine that is restarted', () => {
    const stopped = editSchedule(medicine, { endsOn: TODAY, stopped: true });
    const restarted = editSchedule(stopped, { endsOn: null }, '2027-03-20');
    expect(medicineMarks([restarted], MARCH)).toMatchObject([
      { day: '2027-03-03', change: 'began' },
      { day: TODAY, change: 'ended' },
      { day: '2027-03-20', change: 'began' },
    ]);
  });

  test('does not mark a change of times', () => {
    const edited = editSchedule(medicine, { times: ['09:00'] });
    expect(medicineMarks([edited], MARCH)).toMatchObject([{ day: '2027-03-03' }]);
  });
});

describe('couldRepeatDose, with the 08:00 dose recorded', () => {
  const medicine = buildMedicine();
  const doses = [buildDose(medicine, TODAY, '08:00')];

  test.each([
    [true, ['09:00', '20:00'], TODAY],
    [false, ['09:00', '20:00'], '2027-03-06'],
    [false, ['08:00', '21:00'], TODAY],
    [false, ['20:00'], TODAY],
  ])('returns %s for times %j on %s', (expected, times, day) => {
    expect(couldRepeatDose(medicine, buildSchedule({ times }), day, doses)).toBe(expected);
  });
});

test('nextDueDays stops at endsOn', () => {
  const schedule = buildSchedule({
    repeat: 'interval',
    everyDays: 3,
    startsOn: '2027-03-01',
    endsOn: '2027-03-08',
  });
  expect(nextDueDays(schedule, '2027-03-02', 3)).toEqual(['2027-03-04', '2027-03-07']);
});

describe('scheduleSchema', () => {
  test.each([
    [{ times: [] }, { times: 'Please choose a time.' }],
    [{ times: ['08:00', '08:00'] }, { times: 'Please list each time once.' }],
    [{ times: ['24:00'] }, { 'times[0]': 'That isn’t a time of day.' }],
    [{ repeat: 'weekdays' }, { weekdays: 'Please choose a day.' }],
    [{ repeat: 'interval' }, { everyDays: 'Please say how many days apart.' }],
    [
      { repeat: 'interval', everyDays: 1.5 },
      { everyDays: 'Please use a whole number from 1 to 365.' },
    ],
    [{ endsOn: '2019-12-31' }, { endsOn: 'The last day can’t be before the first.' }],
  ])('rejects %j', (overrides, expectedErrors) => {
    expect(checkInput(scheduleSchema, buildSchedule(overrides)).fields).toEqual(expectedErrors);
  });

  test('ignores the fields that the repeat mode does not use', () => {
    const schedule = buildSchedule({ repeat: 'as_needed', times: [], everyDays: -1 });
    expect(checkInput(scheduleSchema, schedule).ok).toBe(true);
  });
});
