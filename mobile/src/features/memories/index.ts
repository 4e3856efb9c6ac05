export { MemoryTimeline } from './components/MemoryTimeline';
export { UnsavedMemoryCallout } from './components/UnsavedMemoryCallout';
export { MemoryEditorScreen } from './screens/MemoryEditorScreen';
