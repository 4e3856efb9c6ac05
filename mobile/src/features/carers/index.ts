export { useSharedOwnPets } from './hooks/useSharedOwnPets';
export { CareCircleScreen } from './screens/CareCircleScreen';
export { HandOverScreen } from './screens/HandOverScreen';
export { JoinCircleScreen } from './screens/JoinCircleScreen';
