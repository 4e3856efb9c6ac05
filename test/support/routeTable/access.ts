/**
 * Callers, by their relation to the owner of a request's target. `blocked` is blocked by the owner,
 * and `suspended` is the owner while suspended.
 */
export const CALLER_KINDS = [
  'signedOut',
  'stranger',
  'blocked',
  'suspended',
  'carer',
  'owner',
  'expert',
  'moderator',
];

/** The outcome of an accepted request. Any other outcome is the error's `code`. */
export const OK = 'ok';

function createOutcomes(defaultOutcome, overrides) {
  return {
    ...Object.fromEntries(CALLER_KINDS.map((kind) => [kind, defaultOutcome])),
    ...overrides,
  };
}

export const PUBLIC = createOutcomes(OK);

export const MEMBER_READ = createOutcomes(OK, { signedOut: 'signed_out' });
export const MEMBER_WRITE = { ...MEMBER_READ, suspended: 'suspended' };

export const OWNER_READ = createOutcomes('not_found', {
  signedOut: 'signed_out',
  suspended: OK,
  owner: OK,
});
export const CIRCLE_READ = { ...OWNER_READ, carer: OK };
export const CIRCLE_WRITE = { ...CIRCLE_READ, suspended: 'suspended' };
export const PET_OWNER_WRITE = { ...CIRCLE_WRITE, carer: 'forbidden' };

export const AUTHOR_WRITE = createOutcomes('forbidden', {
  signedOut: 'signed_out',
  suspended: 'suspended',
  owner: OK,
});

export const MODERATOR_READ = createOutcomes('forbidden', {
  signedOut: 'signed_out',
  moderator: OK,
});
export const MODERATOR_WRITE = { ...MODERATOR_READ, suspended: 'suspended' };
