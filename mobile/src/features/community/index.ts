export const CommunityHubScreen = (): null => null;
export const CommunitySettings = (): null => null;
