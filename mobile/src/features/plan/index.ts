export const PlanScreen = (): null => null;
export const PinnedCard = (): null => null;
