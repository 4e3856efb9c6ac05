export { VetCallRows } from './components/VetCallRows';
export { HelpScreen } from './screens/HelpScreen';
export { SignedOutHelpScreen } from './screens/SignedOutHelpScreen';
