export type PrivacySection = { title: string; points: readonly string[] };

export const PRIVACY_INTRO =
  'What you write about your pet is yours. Sunpatch has no adverts and no tracking, and sells nothing about you.';

/** What deleting an account does, told alike in the app and on the web. */
export const DELETION_TERMS = {
  goes: 'Your profile, your pets, and every assessment, medicine, memory, tribute, plan and photo are deleted for good.',
  wordsStay:
    'Your posts, comments and sent messages stay as “Deleted member”, without photos or pets, unless you choose to erase them too.',
  careStays: 'What you added for someone else’s pet stays with that pet, without your name.',
  sharedPetsGo:
    'A pet that you share is deleted for their carers too, unless you first hand them over in the app.',
} as const;

export const PRIVACY_SECTIONS: readonly PrivacySection[] = [
  {
    title: 'Only you see',
    points: [
      'Your email address. We use it for codes, and for notes about unread messages if you turn those on.',
      'Your tasks, checklist, pins, plans and tributes. A tribute is private until you share it as a post.',
      'Whom you have blocked.',
    ],
  },
  {
    title: 'You and the carers you invite see',
    points: [
      'A pet’s details, assessments, medicines, measures, memories, dates and photos.',
      'Who added each entry, and when each carer’s phone last synced.',
      'Your vet sees a report only when you send it yourself.',
    ],
  },
  {
    title: 'Other members see',
    points: [
      'Your display name and bio, and the expert mark if you have one.',
      'Your posts, their photos, and your comments. A pet linked to a post shows only their name, species and photo.',
      'Your stage and conditions, only while discovery is on.',
      'The messages that you send them, and when you have read theirs.',
    ],
  },
  {
    title: 'Moderators see',
    points: [
      'A post, comment or profile that someone reports, and the reason given.',
      'A reported message and up to five before it, never a whole conversation.',
    ],
  },
  {
    title: 'Where it is kept',
    points: [
      'On your phone until you sign out, and on the Sunpatch server until you delete it.',
      'Location and other camera details are removed from photos.',
      'It is encrypted on its way, but not end to end. The people who run the server can reach what it stores.',
      'To limit abuse, a scrambled form of your email and internet address is kept for about a day after you ask for a code.',
    ],
  },
  {
    title: 'If you delete your account',
    points: [
      'You can download a copy of everything first, in Settings.',
      ...Object.values(DELETION_TERMS),
      'Backups hold what was deleted until they are replaced. We keep a random id and the time, so that restoring one can’t bring your account back.',
    ],
  },
];
