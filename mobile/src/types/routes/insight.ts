export type InsightRoutes = {
  Trends: { petId: string };
  NoteSearch: { petId: string };
  VetReport: { petId: string };
  WhatMatters: { petId: string };
  /** Without `signId`, a new sign. */
  SignEditor: { petId: string; signId?: string };
  OurPlan: { petId: string };
  Keepsake: { petId: string };
};
