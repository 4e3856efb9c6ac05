export { GuidelineList } from './components/GuidelineList';
export { HiddenTag } from './components/HiddenTag';
export { SuspendedCallout } from './components/SuspendedCallout';
export { useBlocking } from './hooks/useBlocking';
export { useSafetyChoices } from './hooks/useSafetyChoices';
export { BlockedMembersScreen } from './screens/BlockedMembersScreen';
export { GuidelinesScreen } from './screens/GuidelinesScreen';
export { blockAwareApi, safetyApi } from './services/safetyApi';
