export const GUIDELINES_INTRO =
  'Everyone here is caring for an old animal, or missing one. Four rules keep it a safe place.';

export const GUIDELINES = [
  {
    id: 'shaming',
    title: 'No shaming',
    body: 'People choose differently about treatment, money and time. Share your own story, and let others have theirs.',
  },
  {
    id: 'medicines',
    title: 'No selling or sharing medicines',
    body: 'Say what helped, but don’t offer, ask for or pass on medicines, even leftovers.',
  },
  {
    id: 'euthanasia_instructions',
    title: 'No home-euthanasia instructions',
    body: 'You can talk about saying goodbye, and about a vet visiting at home. Never describe how to end an animal’s life.',
  },
  {
    id: 'fundraising',
    title: 'No fundraising',
    body: 'Please don’t ask for money, link to appeals or advertise.',
  },
] as const;

export const GUIDELINES_OUTRO =
  'Nothing here replaces your vet. If something breaks these rules, or you are worried about someone, report it. Moderators can hide content and suspend accounts.';
