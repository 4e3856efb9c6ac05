export const discover = {
  title: 'Discover people',
  matchingOn: 'Looking for people who share',
  youShare: 'You share',
  message: 'Message',
  messageNamed: 'Message {{name}}',
  noneTitle: 'No one here just yet',
  noneBody:
    'Members appear here when they share your stage or a condition, and choose to be found.',

  grievingTitle: 'Others have lost a pet too',
  grievingPrivateBody: 'We can set your stage to Grieving and look for them. Only you will see it.',
  grievingPublicBody:
    'We can set your stage to Grieving and look for them. It will show on your profile.',
  grievingAction: 'Find others who are grieving',

  inviteTitle: 'Let others find you',
  inviteBody: 'You aren’t shown here. You can still write to anyone below.',
  inviteAction: 'See what others would see',
  previewTitle: 'What others would see',
  previewBody:
    'This shows in Discover and on your profile. Your email, your pets and their records never do. You can turn it off in Settings.',
  optIn: 'Show me in Discover',
  optInDetail: 'Others would see your name, bio, stage and conditions',
  optedInDetail: 'Others can see your name, bio, stage and conditions',
  optedIn: 'Others can now find you in Discover.',

  settings: 'Finding each other',
  situation: 'Stage and conditions',
  changeSituation: 'Change stage and conditions',
  stage: 'Where are you now?',
  conditions: 'Which conditions have your pets had?',
  suggestion: 'From your pets: {{conditions}}',
  addSuggested: 'Add',
  keptPrivate: 'These are used only to find people for you. Others can’t see them.',
  seenByOthers: 'What others see',
  saved: 'Your stage and conditions are saved.',
};
