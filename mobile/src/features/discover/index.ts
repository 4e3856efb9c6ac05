export const DiscoverySettings = (): null => null;
