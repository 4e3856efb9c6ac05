export type PetTab = 'memories' | 'dates' | 'tribute';

export type LifeRoutes = {
  /** With no pet, it adds one. */
  PetEditor: { petId?: string; remembered?: boolean } | undefined;
  PetDetail: { petId: string; tab?: PetTab };
  VetNumbers: { petId: string };
  MemoryEditor: { petId: string; id?: string };
  MilestoneEditor: { petId: string; id?: string };
  CareHistory: { petId: string };
};
