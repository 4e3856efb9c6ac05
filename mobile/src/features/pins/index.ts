export { PinButton } from './components/PinButton';
export { usePin, usePinAction } from './hooks/usePin';
