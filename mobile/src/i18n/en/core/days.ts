export const days = { today: 'Today', yesterday: 'Yesterday', tomorrow: 'Tomorrow' };
