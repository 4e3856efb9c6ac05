export { ChecklistSections } from './components/ChecklistSections';
export { useChecklist } from './hooks/useChecklist';
export type { ChecklistEntry } from './hooks/useChecklist';
export { ChecklistItemScreen } from './screens/ChecklistItemScreen';
