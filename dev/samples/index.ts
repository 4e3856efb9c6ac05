import type { ServerParts } from '@sunpatch/server/parts';

import { seedCare } from './care';
import { castSamples } from './cast';
import { seedCommunity } from './community';
import { seedDecisions } from './decisions';
import { seedLife } from './life';
import { seedMessages } from './messages';
import { seedPets } from './pets';
import { seedPlan } from './plan';

export { SAMPLE_MEMBERS } from './cast';

/** Safe on every start: it adds what is missing, and undoes nothing that was done in the app. */
export async function seedSamples(parts: ServerParts): Promise<void> {
  const cast = await castSamples(parts);
  for (const seed of [
    seedPets,
    seedLife,
    seedPlan,
    seedCare,
    seedDecisions,
    seedCommunity,
    seedMessages,
  ]) {
    await seed(cast, parts);
  }
}
