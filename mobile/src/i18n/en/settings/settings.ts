export const settings = {
  profile: 'Your profile',
  profileSaved: 'Your profile is saved.',
};
