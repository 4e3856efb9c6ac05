export { ComingUpCard } from './components/ComingUpCard';
export { TaskList } from './components/TaskList';
export { useTasks } from './hooks/useTasks';
export { TaskEditorScreen } from './screens/TaskEditorScreen';
