export const careStrings = {};
