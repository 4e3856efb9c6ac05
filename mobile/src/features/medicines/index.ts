export { useScheduleWords } from './hooks/useScheduleWords';
export { HomeZoneScreen } from './screens/HomeZoneScreen';
export { MedicineEditorScreen } from './screens/MedicineEditorScreen';
export { MedicinesScreen } from './screens/MedicinesScreen';
