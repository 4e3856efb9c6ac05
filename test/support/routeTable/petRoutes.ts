import { requireSuccess, scoresOf } from '../callers';
import { sharePet } from '../circle';
import { drawPhoto, photoForm, uploadPhoto } from '../photos';
import { SAMPLE_DAY } from '../sampleRecords';
import { CIRCLE_READ, MEMBER_READ, MEMBER_WRITE, OK, PET_OWNER_WRITE } from './access';
import { createMember, PRIVATE_TEXT } from './scenario';

// A suspended owner can still remove access to a pet, or transfer it before deleting the account.
const PET_OWNER_EVEN_IF_SUSPENDED = { ...PET_OWNER_WRITE, suspended: OK };

const createInvite = ({ owner, pet }) => requireSuccess(owner.post(`/pets/${pet.id}/invites`));

async function createOtherCarer({ backend, owner, pet }) {
  const carer = await createMember(backend);
  await sharePet(owner, pet, carer);
  return carer;
}

export const PET_ROUTES = [
  { name: 'GET /pets', expected: MEMBER_READ },
  {
    name: 'DELETE /pets/:petId',
    expected: PET_OWNER_WRITE,
    buildRequest: ({ pet }) => ({ path: `/pets/${pet.id}` }),
  },
  {
    name: 'GET /pets/:petId/assessments',
    expected: CIRCLE_READ,
    async buildRequest({ owner, pet }) {
      await owner.logDay(pet, SAMPLE_DAY, scoresOf(8), PRIVATE_TEXT);
      return { path: `/pets/${pet.id}/assessments` };
    },
  },
  {
    name: 'POST /sync',
    expected: MEMBER_READ,
    buildRequest: ({ owner, pet }) => ({
      body: { epoch: null, streams: [pet, owner].map(({ id }) => ({ id, rev: 0 })) },
    }),
  },
  {
    name: 'POST /media',
    expected: MEMBER_WRITE,
    buildRequest: async () => ({ body: photoForm(await drawPhoto()) }),
  },
  {
    name: 'GET /media/:key',
    expected: CIRCLE_READ,
    async buildRequest({ owner, pet }) {
      const photoKey = await uploadPhoto(owner);
      const { name, species, conditions } = pet;
      await owner.write(`/pets/${pet.id}`, { name, species, conditions, photoKey });
      return { path: `/media/${photoKey}` };
    },
  },
  {
    name: 'POST /pets/:id/invites',
    expected: PET_OWNER_WRITE,
    buildRequest: ({ pet }) => ({ path: `/pets/${pet.id}/invites` }),
  },
  {
    name: 'GET /pets/:id/invites',
    expected: PET_OWNER_EVEN_IF_SUSPENDED,
    buildRequest: ({ pet }) => ({ path: `/pets/${pet.id}/invites` }),
  },
  {
    name: 'DELETE /pets/:id/invites/:inviteId',
    expected: PET_OWNER_EVEN_IF_SUSPENDED,
    async buildRequest(scenario) {
      const invite = await createInvite(scenario);
      return { path: `/pets/${scenario.pet.id}/invites/${invite.id}` };
    },
  },
  {
    name: 'POST /invites/accept',
    expected: { ...MEMBER_WRITE, blocked: 'blocked', owner: 'conflict' },
    async buildRequest({ owner }) {
      const { code } = await createInvite({ owner, pet: await owner.addPet() });
      return { body: { code } };
    },
  },
  {
    name: 'DELETE /pets/:id/carers/:memberId',
    expected: PET_OWNER_EVEN_IF_SUSPENDED,
    async buildRequest(scenario) {
      const carer = await createOtherCarer(scenario);
      return { path: `/pets/${scenario.pet.id}/carers/${carer.id}` };
    },
  },
  {
    name: 'PUT /pets/:id/owner',
    expected: PET_OWNER_EVEN_IF_SUSPENDED,
    async buildRequest(scenario) {
      const carer = await createOtherCarer(scenario);
      return { path: `/pets/${scenario.pet.id}/owner`, body: { memberId: carer.id } };
    },
  },
  { name: 'GET /check-ins', expected: MEMBER_READ },
  { name: 'POST /check-ins', expected: MEMBER_WRITE },
];
