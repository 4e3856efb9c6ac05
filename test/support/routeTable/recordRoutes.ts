import { pathOf, rulesOf } from '@sunpatch/rules/sync/kinds';

import { stamp } from '../callers';
import { buildSampleContent, buildSampleKey } from '../sampleRecords';
import { CIRCLE_WRITE, MEMBER_WRITE, PET_OWNER_WRITE } from './access';
import { PRIVATE_TEXT } from './scenario';

// The caller addresses a record that the owner has written. A carer may add doses and measures,
// but may not change the owner's. In a member's stream, each caller reaches only their own record.
const EXPECTED_BY_KIND = {
  pet: PET_OWNER_WRITE,
  passing: PET_OWNER_WRITE,
  medicine: PET_OWNER_WRITE,
  breathingLimit: PET_OWNER_WRITE,
  dose: PET_OWNER_WRITE,
  weight: PET_OWNER_WRITE,
  breathing: PET_OWNER_WRITE,
  symptom: PET_OWNER_WRITE,
  assessment: CIRCLE_WRITE,
  memory: CIRCLE_WRITE,
  milestone: CIRCLE_WRITE,
  tribute: CIRCLE_WRITE,
  checklistProgress: CIRCLE_WRITE,
  favourite: CIRCLE_WRITE,
  favouriteMark: CIRCLE_WRITE,
  sign: CIRCLE_WRITE,
  signNotice: CIRCLE_WRITE,
  vetQuestion: CIRCLE_WRITE,
  preference: MEMBER_WRITE,
  pin: MEMBER_WRITE,
  task: { ...CIRCLE_WRITE, carer: 'not_found' },
};

const KINDS_WITHOUT_SYNCED_DELETE = ['pet', 'passing'];

async function writeOwnerRecord(kind, { owner, pet }) {
  const path = pathOf(kind, { ...(await buildSampleKey(owner)), petId: pet.id });
  await owner.write(path, buildSampleContent(kind, { createText: () => PRIVATE_TEXT }));
  return path;
}

function buildRoutes([kind, expected]) {
  const putRoute = {
    name: `PUT ${rulesOf(kind).path}`,
    expected,
    buildRequest: async (scenario) => ({
      path: await writeOwnerRecord(kind, scenario),
      body: { ...buildSampleContent(kind), updatedAt: stamp(), baseRev: 0 },
    }),
  };
  const deleteRoute = {
    name: `DELETE ${rulesOf(kind).path}`,
    // A member can delete their own record about a pet that they can no longer access.
    expected: rulesOf(kind).stream === 'member' && kind !== 'task' ? MEMBER_WRITE : expected,
    buildRequest: async (scenario) => ({
      path: `${await writeOwnerRecord(kind, scenario)}?updatedAt=${stamp()}`,
    }),
  };
  return KINDS_WITHOUT_SYNCED_DELETE.includes(kind) ? [putRoute] : [putRoute, deleteRoute];
}

export const RECORD_ROUTES = Object.entries(EXPECTED_BY_KIND).flatMap(buildRoutes);
