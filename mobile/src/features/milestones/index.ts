export { DateList } from './components/DateList';
export { MilestoneEditorScreen } from './screens/MilestoneEditorScreen';
