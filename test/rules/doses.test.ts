import { comingDoseReminders } from '@sunpatch/rules/care/doseReminders';
import { doseInstant, doseSlots, getSlotTiming, tallyDoses } from '@sunpatch/rules/care/doses';
import { findDoubleDoses } from '@sunpatch/rules/care/doubleDoses';
import { describe, expect, test } from 'vitest';

import { buildDose, buildMedicine } from '../support/care';

const PET = { id: 'pet', timeZone: 'UTC', passedOn: null, isOwn: true };
const TODAY = '2027-03-05';
const NOW = Date.parse(`${TODAY}T12:00Z`);
const MARCH = { from: '2027-03-01', to: '2027-03-31' };

describe('getSlotTiming', () => {
  function getTimings(medicines, time) {
    const slots = doseSlots({ pet: PET, medicines, doses: [] }, { from: TODAY, to: TODAY });
    return slots.map((slot) => getSlotTiming(PET, slot, slots, Date.parse(`${TODAY}T${time}Z`)));
  }

  test.each([
    ['07:59', ['later', 'later']],
    ['08:00', ['due', 'later']],
    ['14:00', ['due', 'later']],
    ['14:01', ['lapsed', 'later']],
    ['20:00', ['lapsed', 'due']],
  ])('at %s, the 08:00 and 20:00 slots are %j', (time, expected) => {
    expect(getTimings([buildMedicine()], time)).toEqual(expected);
  });

  test('ignores the slots of another medicine', () => {
    const medicines = [buildMedicine({ times: ['08:00'] }), buildMedicine({ times: ['09:00'] })];
    expect(getTimings(medicines, '10:00')).toEqual(['due', 'due']);
  });
});

describe('tallyDoses', () => {
  // Six doses fall due between `createdAt` and `NOW`.
  const medicine = buildMedicine({}, { createdAt: '2027-03-02T15:00:00.000Z' });
  const getTally = (doses, pet = PET) => tallyDoses({ pet, doses }, medicine, MARCH, NOW);

  test('counts as missed only the slots between createdAt and now', () => {
    expect(getTally([])).toMatchObject({ due: 6, missed: 6 });
  });

  test('counts each recorded outcome', () => {
    const doses = [
      buildDose(medicine, '2027-03-02', '20:00'),
      buildDose(medicine, '2027-03-03', '08:00', { outcome: 'skipped' }),
      buildDose(medicine, '2027-03-03', '20:00', { outcome: 'refused' }),
    ];
    expect(getTally(doses)).toEqual({ due: 6, given: 1, skipped: 1, refused: 1, missed: 3 });
  });

  test('counts a slot with a refused and a given record as given', () => {
    const doses = [
      buildDose(medicine, TODAY, '08:00', { outcome: 'refused' }),
      buildDose(medicine, TODAY, '08:00'),
    ];
    expect(getTally(doses)).toMatchObject({ given: 1, refused: 0 });
  });

  test('ignores the doses of other medicines', () => {
    expect(getTally([buildDose(buildMedicine(), TODAY, '08:00')]).given).toBe(0);
  });

  test('counts no slot on or after passedOn', () => {
    expect(getTally([], { ...PET, passedOn: '2027-03-04' }).due).toBe(3);
  });
});

describe('comingDoseReminders', () => {
  const tablet = buildMedicine();
  const fluids = buildMedicine({ times: ['20:00'] }, { name: 'Fluids' });
  const getReminders = ({ medicines = [tablet], doses = [], pet = PET } = {}) =>
    comingDoseReminders({ pets: [pet], medicines, doses }, NOW, 60);

  test('returns no more reminders than the limit', () => {
    expect(getReminders()).toHaveLength(60);
  });

  test('merges medicines that are due at the same time', () => {
    const [reminder] = getReminders({ medicines: [tablet, fluids] });
    expect(reminder).toMatchObject({ at: `${TODAY}T20:00:00.000Z`, subject: 'Fluids, Tablet' });
  });

  test('omits a dose that is already recorded', () => {
    const doses = [buildDose(tablet, TODAY, '20:00', { outcome: 'skipped' })];
    const [reminder] = getReminders({ medicines: [tablet, fluids], doses });
    expect(reminder).toMatchObject({ at: `${TODAY}T20:00:00.000Z`, subject: 'Fluids' });
  });

  test('stops 48 hours ahead for a carer', () => {
    const reminders = getReminders({ pet: { ...PET, isOwn: false } });
    expect(reminders.at(-1).at).toBe('2027-03-07T08:00:00.000Z');
  });

  test('includes a dose that is a year away', () => {
    const schedule = { repeat: 'interval', everyDays: 365, times: ['09:00'], startsOn: TODAY };
    const reminders = getReminders({ medicines: [buildMedicine(schedule)] });
    expect(reminders).toMatchObject([{ at: '2028-03-04T09:00:00.000Z' }]);
  });

  test('is empty for a remembered pet', () => {
    expect(getReminders({ pet: { ...PET, passedOn: TODAY } })).toEqual([]);
  });

  test('is empty for an as-needed medicine', () => {
    expect(getReminders({ medicines: [buildMedicine({ repeat: 'as_needed' })] })).toEqual([]);
  });
});

describe('findDoubleDoses', () => {
  const tablet = buildMedicine({ times: ['08:00', '09:30'] });
  const drops = buildMedicine();
  const asNeeded = buildMedicine({ repeat: 'as_needed' });
  const medicines = [tablet, drops, asNeeded];
  const samsTablet = buildDose(tablet, TODAY, '08:00', { authorId: 'sam' });
  const samsAsNeeded = buildDose(asNeeded, TODAY, null, {
    authorId: 'sam',
    at: `${TODAY}T23:30:00.000Z`,
  });

  test('groups two records of one slot, whatever their outcomes and times', () => {
    const duplicate = { ...samsTablet, id: 'b', outcome: 'refused', at: `${TODAY}T15:00:00.000Z` };
    expect(findDoubleDoses([duplicate, samsTablet], medicines)).toEqual([[samsTablet, duplicate]]);
  });

  test('groups a record made under an outdated schedule with the rescheduled dose', () => {
    const outdatedDose = buildDose(tablet, TODAY, '07:00', { authorId: 'alex' });
    expect(findDoubleDoses([samsTablet, outdatedDose], medicines)).toEqual([
      [outdatedDose, samsTablet],
    ]);
  });

  test.each([
    ['scheduled time', buildDose(tablet, TODAY, '09:30', { authorId: 'alex' })],
    ['day', buildDose(tablet, '2027-03-06', '08:00', { authorId: 'alex' })],
    ['medicine', buildDose(drops, TODAY, '08:00', { authorId: 'alex' })],
  ])('does not group records with a different %s', (_field, otherDose) => {
    expect(findDoubleDoses([samsTablet, otherDose], medicines)).toEqual([]);
  });

  test.each([
    ['alex', '01:30', 1],
    ['alex', '01:31', 0],
    ['sam', '00:40', 0],
  ])(
    'as-needed doses by sam at 23:30 and by %s at %s make %i groups',
    (authorId, time, expectedCount) => {
      const at = `2027-03-06T${time}:00.000Z`;
      const secondDose = buildDose(asNeeded, '2027-03-06', null, { authorId, at });
      expect(findDoubleDoses([samsAsNeeded, secondDose], medicines)).toHaveLength(expectedCount);
    },
  );
});

test.each([
  ['22:00', '00:20', '2027-03-06T00:20Z'],
  ['22:00', '21:00', '2027-03-05T21:00Z'],
  ['06:00', '04:30', '2027-03-05T04:30Z'],
  [null, '00:20', '2027-03-05T00:20Z'],
])('doseInstant with dueTime %s and time %s returns %s', (dueTime, time, expectedInstant) => {
  expect(doseInstant(PET, { day: TODAY, dueTime }, time)).toBe(Date.parse(expectedInstant));
});
