export { TributePage } from './components/TributePage';
