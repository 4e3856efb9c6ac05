export const DiscoverySettings = (): null => null;
export const DiscoverScreen = (): null => null;
