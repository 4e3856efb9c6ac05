export { OurPlanScreen } from './screens/OurPlanScreen';
