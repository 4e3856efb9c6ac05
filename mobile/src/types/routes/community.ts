export type CommunityTabParams = { type?: 'memorial' } | undefined;

export type CommunityRoutes = Record<never, never>;
