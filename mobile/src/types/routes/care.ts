export type CareRoutes = Record<never, never>;
