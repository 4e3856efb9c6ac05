export const settings = {
  profile: 'Your profile',
  editProfile: 'Edit your profile, {{name}}',
  profileSaved: 'Your profile is saved.',
  profileOffline: 'You’re offline. We’ll keep your changes here until you can save them.',
  stage: 'Where you are now',
  conditions: 'Conditions you have experience of',
  onlyIfDiscoverable: 'Others see your stage and conditions only while discovery is on.',
  data: 'Your data',
  about: 'About Sunpatch',
  contact: 'Contact us',
  noMailApp: 'No mail app opened. You can write to {{email}}.',
  account: 'Account',
  signOutEverywhere: 'Sign out everywhere',
  signOutEverywhereTitle: 'Sign out on every phone?',
};

export const credits = {
  title: 'Credits',
  version: 'Version {{version}}',
  scaleTitle: 'The daily assessment',
  scaleBody:
    'Its seven items follow the HHHHHMM quality of life scale by Dr. Alice Villalobos. The prompts, the three statuses and the step-down for a low score are Sunpatch’s own. It is no substitute for your vet.',
  typeTitle: 'Noto Sans',
  typeBody: 'Copyright 2022 The Noto Project Authors. Used under the SIL Open Font License 1.1.',
  iconsTitle: 'Ionicons',
  iconsBody: 'Copyright 2015-present Ionic. Used under the MIT License.',
  softwareTitle: 'Open-source software',
  softwareBody:
    'Sunpatch is built with React Native, Expo, React Navigation, React Native Paper, Redux Toolkit and Victory, all under the MIT License, and with many smaller libraries.',
};
