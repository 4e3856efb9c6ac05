export { DiscoverySettings } from './components/DiscoverySettings';
export { SituationFields } from './components/SituationFields';
export { useSituationLine } from './hooks/useSituationLine';
export { DiscoverScreen } from './screens/DiscoverScreen';
export { SituationScreen } from './screens/SituationScreen';
