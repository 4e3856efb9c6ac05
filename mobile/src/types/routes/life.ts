export type LifeRoutes = {
  PetEditor: { petId?: string } | undefined;
};
