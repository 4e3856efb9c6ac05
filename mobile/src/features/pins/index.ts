export { PinButton } from './components/PinButton';
export { usePinAction } from './hooks/usePin';
