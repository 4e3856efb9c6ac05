export { MemoryTimeline } from './components/MemoryTimeline';
export { MemoryEditorScreen } from './screens/MemoryEditorScreen';
