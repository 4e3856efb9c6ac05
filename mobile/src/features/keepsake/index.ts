export { KeepsakeScreen } from './screens/KeepsakeScreen';
