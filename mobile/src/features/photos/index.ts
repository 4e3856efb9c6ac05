export const PhotoKeeper = (): null => null;
