import { number, object } from 'yup';

import { circleMemberKind } from '../circle/kind';
import {
  choice,
  clockTime,
  day,
  instant,
  list,
  optionalText,
  text,
  uuid,
  wholeNumber,
} from '../input/fields';
import { MOST_CHARACTERS } from '../limits';
import { petKey } from '../pets/kinds';
import { defineKind } from '../sync/defineKind';
import { scheduleSchema } from './schedule';

export const DOSE_OUTCOMES = ['given', 'skipped', 'refused'] as const;
export const MEASURE_KINDS = ['weight', 'breathing', 'symptom'] as const;
export const WEIGHT_UNITS = ['kg', 'lb'] as const;
export const SYMPTOMS = [
  'vomiting',
  'diarrhea',
  'coughing',
  'limping',
  'seizure',
  'confusion',
  'restlessness',
  'accident',
  'other',
] as const;

export type DoseOutcome = (typeof DOSE_OUTCOMES)[number];
export type MeasureKind = (typeof MEASURE_KINDS)[number];
export type WeightUnit = (typeof WEIGHT_UNITS)[number];

const MIN_WEIGHT = 0.001;
export const MAX_WEIGHT = 3_000;
const MOST_BREATHS = 300;
const WEIGHT_PROBLEM = 'Please enter a weight above 0 and up to 3000, such as 4.2.';

const MOST_EARLIER_SCHEDULES = 500;

/** The day is the one in the pet's home. */
const entryKey = petKey.shape({ day: day(), id: uuid() });

const medicineWords = {
  name: text({ most: MOST_CHARACTERS.title, missing: 'Please enter its name.' }),
  /** As the vet prescribed it. The app never reads or suggests one. */
  amount: optionalText(MOST_CHARACTERS.title),
};

const breathsAMinute = wholeNumber(1, MOST_BREATHS, 'Please enter the breaths a minute.');

export const careKinds = {
  medicine: defineKind({
    stream: 'pet',
    path: '/pets/:petId/medicines/:id',
    key: petKey.shape({ id: uuid() }),
    content: object({
      ...medicineWords,
      schedule: scheduleSchema.required('Please choose when it is given.'),
      /** The schedules that this one replaced, oldest first, each with the last day that it ruled. */
      earlier: list(scheduleSchema.shape({ until: day() }).required(), MOST_EARLIER_SCHEDULES).max(
        MOST_EARLIER_SCHEDULES,
        'A schedule can be changed up to 500 times. Please add it as a new medicine.',
      ),
    }),
  }),
  // A dose has its own id, so that two for one time both survive. It copies the medicine's words,
  // so that it reads the same after the medicine is changed or deleted.
  dose: defineKind({
    stream: 'pet',
    path: '/pets/:petId/doses/:day/:id',
    key: entryKey,
    content: object({
      medicineId: uuid(),
      ...medicineWords,
      /** Null for one given as needed. */
      dueTime: clockTime().notRequired(),
      outcome: choice(DOSE_OUTCOMES),
      at: instant(),
    }),
  }),
  weight: defineKind({
    stream: 'pet',
    path: '/pets/:petId/weights/:day/:id',
    key: entryKey,
    content: object({
      value: number()
        .min(MIN_WEIGHT, WEIGHT_PROBLEM)
        .max(MAX_WEIGHT, WEIGHT_PROBLEM)
        .required(WEIGHT_PROBLEM),
      unit: choice(WEIGHT_UNITS),
      at: instant(),
    }),
  }),
  breathing: defineKind({
    stream: 'pet',
    path: '/pets/:petId/breathing/:day/:id',
    key: entryKey,
    content: object({ rate: breathsAMinute, at: instant() }),
  }),
  breathingLimit: defineKind({
    stream: 'pet',
    path: '/pets/:petId/breathing-limit',
    key: petKey,
    content: object({ rate: breathsAMinute }),
  }),
  symptom: defineKind({
    stream: 'pet',
    path: '/pets/:petId/symptoms/:day/:id',
    key: entryKey,
    content: object({
      symptom: choice(SYMPTOMS, 'Please choose one, or “Something else”.'),
      note: optionalText(MOST_CHARACTERS.assessmentNote).test(
        'said',
        'Please say what you noticed.',
        (note, { parent }) => parent.symptom !== 'other' || Boolean(note),
      ),
      at: instant(),
    }),
    keptText: 'note',
  }),
  circleMember: circleMemberKind,
};
