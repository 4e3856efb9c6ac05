export { DiscoverySettings } from './components/DiscoverySettings';
export { useSituationLine } from './hooks/useSituationLine';
export { DiscoverScreen } from './screens/DiscoverScreen';
export { SituationScreen } from './screens/SituationScreen';
