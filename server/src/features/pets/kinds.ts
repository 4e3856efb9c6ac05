import { latestDayOnEarth } from '@sunpatch/rules/days';
import { assertBirthDate, assertPassingDate } from '@sunpatch/rules/pets/lifespan';
import { Refusal } from '@sunpatch/rules/refusals';
import { eq } from 'drizzle-orm';

import { claimRecordPhoto } from '../photos/claim';
import type { StoredKinds } from '../sync/storedKind';
import { passings, pets } from './tables';

export const storedPetKinds: StoredKinds<'pet' | 'passing'> = {
  pet: {
    table: pets,
    ownerOnly: true,
    ownRoutes: true,
    async check(attempt) {
      const { content, passedOn } = attempt;
      assertBirthDate({ birthDate: content?.birthDate, passedOn }, latestDayOnEarth());
      await claimRecordPhoto('pet', attempt);
    },
  },
  passing: {
    table: passings,
    ownerOnly: true,
    ownRoutes: true,
    async check({ db, key, content }) {
      const [pet] = await db
        .select({ birthDate: pets.birthDate })
        .from(pets)
        .where(eq(pets.petId, key.petId));
      if (!pet) throw Refusal.notFound('that pet');
      assertPassingDate({ ...pet, ...content }, latestDayOnEarth());
    },
  },
};
