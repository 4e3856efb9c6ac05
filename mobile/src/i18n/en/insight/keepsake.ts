export const keepsake = { title: 'Keepsake' };
