export { RememberedToday } from './components/RememberedToday';
export { CareHistoryScreen } from './screens/CareHistoryScreen';
export { PetLifeScreen } from './screens/PetLifeScreen';
