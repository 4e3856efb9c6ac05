export { PinnedCard } from './components/PinnedCard';
export { PlanScreen } from './screens/PlanScreen';
