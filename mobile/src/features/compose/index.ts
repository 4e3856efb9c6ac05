export { ComposeScreen } from './screens/ComposeScreen';
export { EditPostScreen } from './screens/EditPostScreen';
