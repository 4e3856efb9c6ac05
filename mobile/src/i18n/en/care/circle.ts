export const circle = {
  title: 'Care circle',
  unnamed: 'A member',
  addedBy: 'Added by {{name}}',
  hearLater_one:
    '{{name}}’s phone learns of this when it next syncs, and may give dose reminders for up to two days until then. You may want to tell them yourself first.',
  hearLater_other:
    'Your carers’ phones learn of this when they next sync, and may give dose reminders for up to two days until then. You may want to tell them yourself first.',

  lastSynced: 'Last synced: {{when}}',
  lastSyncedToday: 'Last synced at {{when}}',
  neverSynced: 'Not synced yet',
  personSynced: '{{name}} · {{synced}}',
  cutOff_one:
    'Your entries aren’t reaching {{name}}, because {{reason}}. Please check with them before giving a dose.',
  cutOff_other:
    'Your entries aren’t reaching the others, because {{reason}}. Please check with them before giving a dose.',
  reasons: {
    signedOut: 'you need to sign in again',
    suspended: 'your account is suspended',
    offline: 'this phone is offline',
    refused: 'some couldn’t be sent',
    trouble: 'syncing isn’t working just now',
  },

  aloneTitle: 'Share {{name}}’s care',
  aloneBody:
    'Invite up to five people. They see {{name}}’s records, and can add days, doses, measures and memories.',
  people: 'Caring for {{name}}',
  you: 'You',
  owner: 'Owner',
  whoDoesWhat:
    'Only the owner edits {{name}}’s details and medicines, or removes people. Everyone’s tribute, tasks, checklist and pins stay private.',
  offline: 'You’re offline. Changing the circle needs a connection.',

  invite: 'Invite someone',
  full: 'The circle has room for five carers, counting open codes.',
  codeTitle: 'A code for one person',
  codeBody:
    'They choose “Join with a code” in Sunpatch. It works once, until {{when}}, and we can’t show it again.',
  send: 'Send the code',
  message:
    'Would you help me care for {{name}}? In the Sunpatch app, open Pets, choose “Join with a code” and enter {{code}}',
  openCodes: 'Codes not used yet',
  codeUntil: 'Works until {{when}}',
  cancelCode: 'Cancel the code made {{when}}',
  cancelTitle: 'Cancel this code?',
  cancelBody: 'Nobody will be able to join with it.',
  cancelConfirm: 'Cancel the code',
  keep: 'Keep it',

  remove: 'Remove',
  removePerson: 'Remove {{person}}',
  removeTitle: 'Remove {{person}}?',
  removeBody:
    '{{name}} and the photos leave their phone when it next syncs. What they added stays with {{name}}.',
  leave: 'Leave this circle',
  leaveTitle: 'Leave {{name}}’s circle?',
  leaveBody:
    '{{name}} and the photos are removed from this phone. What you added stays with {{name}}. You would need a new code to come back.',
  leaveUnsent: 'Anything that hasn’t been sent yet will be lost.',
  leaveConfirm: 'Leave',
  unshared: 'You’re no longer in {{name}}’s circle.',

  handOver: 'Hand {{name}} to a carer',
  handOverTitle: 'Hand over',
  handOverBody:
    'The person you choose becomes {{name}}’s owner and keeps every record and photo, even if you delete your account. You stay on as a carer.',
  handOverAsk: 'Make {{person}} {{name}}’s owner?',
  handOverWarning: 'Only {{person}} will be able to hand {{name}} back.',
  handOverWho: 'Who should have {{name}}?',
  handedOver: '{{person}} is now {{name}}’s owner.',
  nobodyTitle: 'Nobody to hand over to',
  nobodyBody: 'An owner can hand a pet to anyone in its care circle.',

  joinWithCode: 'Join with a code',
  joinHeading: 'Help care for someone’s pet',
  joinBody: 'Enter the code that their owner sent you.',
  code: 'Invitation code',
  codeHint: 'You can paste the whole message.',
  beforeJoining: 'Before you join',
  terms: {
    shared:
      'You’ll see the pet’s records, and can add days, doses, measures and memories. The circle sees your name on them, and when you last synced.',
    private: 'Your tribute, tasks, checklist and pins stay private.',
    stays:
      'If you leave or are removed, what you added stays with the pet. If you delete your account, it stays as “Deleted member”.',
  },
  joinOffline: 'You’re offline. Joining needs a connection.',
  join: 'Join the circle',
  joined: 'You have joined {{name}}’s circle.',
};
