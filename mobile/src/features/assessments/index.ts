export { STATUS_GLYPHS, StatusTag } from './components/StatusTag';
export { TodaysAssessmentCard } from './components/TodaysAssessmentCard';
export { AssessmentScreen } from './screens/AssessmentScreen';
export { CalendarScreen } from './screens/CalendarScreen';
