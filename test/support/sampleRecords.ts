import { KIND_NAMES, pathOf, rulesOf } from '@sunpatch/rules/sync/kinds';
import { randomUUID } from 'node:crypto';

import { scoresOf, stamp } from './callers';
import { buildSchedule } from './care';

export const SAMPLE_DAY = '2024-03-05';
const SAMPLE_INSTANT = `${SAMPLE_DAY}T09:00:00.000Z`;
const SAMPLE_MEDICINE_ID = randomUUID();

/** The synced kinds that a client can PUT. `pet` is first, and parents precede their children. */
export const WRITABLE_KINDS = KIND_NAMES.filter((kind) => !rulesOf(kind).serverWritten);

/** Returns the key fields of every kind in one object, for `pathOf(kind, key)`. `member` reads the checklist. */
export async function buildSampleKey(member) {
  const id = randomUUID();
  const [checklistItem] = (await member.get('/checklist')).body.items;
  return {
    petId: randomUUID(),
    id,
    day: SAMPLE_DAY,
    favouriteId: id,
    signId: id,
    itemId: checklistItem.id,
    name: 'daily_nudge',
    targetType: 'task',
    targetId: id,
  };
}

/**
 * Returns a valid PUT body for `kind`, without `updatedAt`. `createText(label)` supplies each
 * free-text field, and `photoKeys` the optional `pet`, `memory` and `tribute` photos.
 */
export function buildSampleContent(
  kind,
  { createText = (label) => `Sample ${label}`, photoKeys = {} } = {},
) {
  const nextText = () => createText(kind);
  const builders = {
    pet: () => ({
      name: nextText(),
      species: 'Dog',
      conditions: ['cancer'],
      photoKey: photoKeys.pet,
    }),
    passing: () => ({ passedOn: null }),
    assessment: () => ({ scores: scoresOf(8), note: nextText() }),
    preference: () => ({ enabled: true }),
    memory: () => ({
      kind: photoKeys.memory ? 'photo' : 'text',
      photoKey: photoKeys.memory,
      caption: nextText(),
    }),
    milestone: () => ({ title: nextText(), date: SAMPLE_DAY, yearlyReminder: true }),
    tribute: () => ({ body: nextText(), coverKey: photoKeys.tribute }),
    task: () => ({ title: nextText(), remind: false, done: false }),
    checklistProgress: () => ({ done: true, note: nextText() }),
    pin: () => ({}),
    medicine: () => ({
      name: nextText(),
      amount: createText('amount'),
      schedule: buildSchedule(),
      earlier: [],
    }),
    dose: () => ({
      medicineId: SAMPLE_MEDICINE_ID,
      name: nextText(),
      outcome: 'given',
      at: SAMPLE_INSTANT,
    }),
    weight: () => ({ value: 9.5, unit: 'kg', at: SAMPLE_INSTANT }),
    breathing: () => ({ rate: 22, at: SAMPLE_INSTANT }),
    breathingLimit: () => ({ rate: 30 }),
    symptom: () => ({ symptom: 'other', note: nextText(), at: SAMPLE_INSTANT }),
    favourite: () => ({ text: nextText() }),
    favouriteMark: () => ({ enjoyment: 'sometimes' }),
    sign: () => ({ text: nextText() }),
    signNotice: () => ({ seenOn: SAMPLE_DAY, threshold: 'difficult:3:7' }),
    vetQuestion: () => ({ text: nextText(), asked: false }),
  };
  if (!builders[kind]) throw new Error(`No sample content is defined for kind "${kind}"`);
  return builders[kind]();
}

/** Sends a PUT of a new sample record of `kind` for `pet`, and returns the response. */
export function putRecord(member, pet, kind, { day = SAMPLE_DAY, ...overrides } = {}) {
  const path = pathOf(kind, { petId: pet.id, day, id: randomUUID() });
  return member.put(path, { ...buildSampleContent(kind), updatedAt: stamp(), ...overrides });
}
