export type InsightRoutes = {
  Trends: { petId: string };
  VetReport: { petId: string };
};
