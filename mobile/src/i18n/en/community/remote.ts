export const remote = {
  offline: 'You’re offline. This is what was saved on this phone.',
  offlineTitle: 'You’re offline',
  offlineBody: 'This isn’t saved on this phone. It will load when you’re connected.',
  showMore: 'Show more',
  failedTitle: 'We couldn’t load this',
};
