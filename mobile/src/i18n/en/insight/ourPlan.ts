export const ourPlan = { title: 'Our plan' };
