export const planStrings = {};
