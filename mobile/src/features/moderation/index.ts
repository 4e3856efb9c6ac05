export { ModerationQueueScreen } from './screens/ModerationQueueScreen';
