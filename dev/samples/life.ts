import { localTimeZone } from '@sunpatch/rules/pets/timeZone';
import { contentOf } from '@sunpatch/rules/sync/kinds';

import type { Actor, Cast } from './cast';
import { uploadSampleImage } from './images';
import type { SampleImage } from './images';

type PetSample = {
  pet: SampleImage['pet'];
  vetNumbers?: { vetName: string; vetPhone: string; outOfHoursPhone: string };
  memories: { takenOn: string; scene?: SampleImage['scene']; caption?: string }[];
  milestones?: { date: string; title: string; yearlyReminder: boolean }[];
  tribute?: { coverScene?: SampleImage['scene']; body: string };
};

// Later than the seeded pets' `updatedAt`, and earlier than any edit made in the app.
const PET_UPDATED_AT = '2024-01-02T12:00:00.000Z';

const BISCUIT: PetSample = {
  pet: 'biscuit',
  vetNumbers: {
    vetName: 'Willow Lane Vets',
    vetPhone: '(202) 555-0142',
    outOfHoursPhone: '(202) 555-0199',
  },
  memories: [
    {
      takenOn: '2025-11-18',
      scene: 'window',
      caption: 'He follows the sun across the kitchen floor all morning.',
    },
    {
      takenOn: '2025-09-03',
      caption: 'Carried one of my slippers to the gate and back. Wouldn’t say why.',
    },
    { takenOn: '2024-10-26', scene: 'autumn' },
    { takenOn: '2024-10-26', scene: 'evening' },
    { takenOn: '2021-02-09', scene: 'snow', caption: 'Not impressed.' },
    {
      takenOn: '2013-07-20',
      scene: 'seaside',
      caption: 'His first sight of the sea. He barked at every wave.',
    },
  ],
  milestones: [
    { date: '2012-08-11', title: 'The day Biscuit came home', yearlyReminder: true },
    { date: '2013-07-20', title: 'First trip to the sea', yearlyReminder: false },
    { date: '2025-03-14', title: 'Kidney disease diagnosed', yearlyReminder: false },
  ],
};

const JUNIPER: PetSample = {
  pet: 'juniper',
  memories: [
    { takenOn: '2025-05-11', scene: 'laundry', caption: 'The laundry was never put away on time.' },
    {
      takenOn: '2022-12-24',
      caption: 'She supervised every meal I ever cooked, from the same stool.',
    },
    { takenOn: '2018-06-02', scene: 'garden' },
    { takenOn: '2018-06-02', scene: 'evening' },
    { takenOn: '2009-06-14', scene: 'shoebox', caption: 'The shoebox.' },
  ],
  milestones: [{ date: '2009-06-14', title: 'The day Juniper came home', yearlyReminder: true }],
  tribute: {
    coverScene: 'sunroom',
    body: 'She came home in a shoebox and ran the house by the weekend. She knew where the sun would be an hour before it got there.\n\nThank you for seventeen years of warm laundry and cold noses.',
  },
};

const OLIVE: PetSample = {
  pet: 'olive',
  memories: [
    { takenOn: '2025-10-05', scene: 'window', caption: 'Her office hours are ten until two.' },
  ],
};

const BRUNO: PetSample = {
  pet: 'bruno',
  memories: [{ takenOn: '2023-10-21', scene: 'autumn', caption: 'The top of the old route.' }],
  tribute: { body: 'He waited at the same corner every morning, to be sure I was keeping up.' },
};

async function seedPet(owner: Actor, sample: PetSample): Promise<void> {
  const { pet, vetNumbers, memories, milestones = [], tribute } = sample;
  const petId = owner.idFor(pet);
  const petPath = `/pets/${petId}`;
  const pets = await owner.call<{ items: { id: string }[] }>('GET', '/pets');
  const petRecord = pets?.items.find(({ id }) => id === petId);
  // The pet was deleted in the app.
  if (!petRecord) return;

  const photoKey = await uploadSampleImage(owner, { pet, scene: 'portrait' });
  await owner.write(
    petPath,
    { ...contentOf('pet', petRecord), ...vetNumbers, photoKey, timeZone: localTimeZone() },
    PET_UPDATED_AT,
  );
  for (const { takenOn, scene, caption } of memories) {
    await owner.write(`${petPath}/memories/${owner.idFor(`${pet} ${takenOn} ${scene}`)}`, {
      kind: scene ? 'photo' : 'text',
      photoKey: scene && (await uploadSampleImage(owner, { pet, scene })),
      caption,
      takenOn,
    });
  }
  for (const milestone of milestones) {
    await owner.write(`${petPath}/milestones/${owner.idFor(milestone.title)}`, milestone);
  }
  if (tribute) {
    const { body, coverScene } = tribute;
    const coverKey = coverScene && (await uploadSampleImage(owner, { pet, scene: coverScene }));
    await owner.write(`${petPath}/tribute`, { body, coverKey });
  }
}

export async function seedLife({ sam, marta, tom }: Cast): Promise<void> {
  await Promise.all([
    seedPet(sam, BISCUIT),
    seedPet(sam, JUNIPER),
    seedPet(marta, OLIVE),
    seedPet(tom, BRUNO),
  ]);
}
