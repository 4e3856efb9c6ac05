import { CareCircleScreen, HandOverScreen, JoinCircleScreen } from '@/features/carers';
import { DoseHistoryScreen } from '@/features/doses';
import { MeasureEditorScreen, MeasuresScreen } from '@/features/measures';
import { HomeZoneScreen, MedicineEditorScreen, MedicinesScreen } from '@/features/medicines';
import type { ScreenTable } from '@/types/routes';
import type { CareRoutes } from '@/types/routes/care';

export const careScreens: ScreenTable<CareRoutes> = {
  Medicines: MedicinesScreen,
  MedicineEditor: MedicineEditorScreen,
  HomeZone: HomeZoneScreen,
  DoseHistory: DoseHistoryScreen,
  Measures: MeasuresScreen,
  MeasureEditor: MeasureEditorScreen,
  CareCircle: CareCircleScreen,
  HandOver: HandOverScreen,
  JoinCircle: JoinCircleScreen,
};
