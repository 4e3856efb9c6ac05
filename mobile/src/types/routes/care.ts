import type { MeasureKind } from '@sunpatch/rules/care/kinds';
import type { Day } from '@sunpatch/rules/days';

type OfPet = { petId: string };

export type CareRoutes = {
  Medicines: OfPet;
  MedicineEditor: OfPet & { medicineId?: string };
  HomeZone: OfPet;
  DoseHistory: OfPet;
  Measures: OfPet;
  MeasureEditor: OfPet & { kind: MeasureKind; entry?: { day: Day; id: string } };
  CareCircle: OfPet;
  HandOver: OfPet;
  JoinCircle: undefined;
};
