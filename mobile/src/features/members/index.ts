export { InitialDisc } from './components/InitialDisc';
