export { TributeActions } from './components/TributeActions';
export { TributePage } from './components/TributePage';
