export const communityStrings = {};
