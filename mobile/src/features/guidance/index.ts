export { GuidanceWait } from './components/GuidanceWait';
export { useGuidance } from './hooks/useGuidance';
