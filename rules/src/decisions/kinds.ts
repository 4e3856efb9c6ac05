export const decisionKinds = {};
