export const careKinds = {};
