import { requireSuccess } from './callers';
import { uploadPhoto } from './photos';

/** Resolves to the response body: the invite, or `{ error }`. */
export async function createInvite(owner, pet) {
  return (await owner.post(`/pets/${pet.id}/invites`)).body;
}

/** Makes the existing member `carer` a carer of `pet`. */
export async function sharePet(owner, pet, carer) {
  const { code } = await createInvite(owner, pet);
  await requireSuccess(carer.post('/invites/accept', { code }), 200);
}

/** Creates a member who is a carer of `pet`. */
export async function addCarer(backend, owner, pet, displayName = 'Alex') {
  const carer = await backend.member({ displayName });
  await sharePet(owner, pet, carer);
  return carer;
}

/** Creates a pet with a photo, its owner and one carer. */
export async function createSharedPet(backend) {
  const owner = await backend.member();
  const pet = await owner.addPet({ photoKey: await uploadPhoto(owner) });
  return { owner, pet, carer: await addCarer(backend, owner, pet) };
}

export function removeCarer(caller, pet, carer) {
  return caller.delete(`/pets/${pet.id}/carers/${carer.id}`);
}

export function transferPet(caller, pet, newOwner) {
  return caller.put(`/pets/${pet.id}/owner`, { memberId: newOwner.id });
}
