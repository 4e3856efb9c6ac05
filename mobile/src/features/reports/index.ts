export { VetReportScreen } from './screens/VetReportScreen';
