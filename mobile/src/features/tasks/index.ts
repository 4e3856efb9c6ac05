export const ComingUpCard = (): null => null;
