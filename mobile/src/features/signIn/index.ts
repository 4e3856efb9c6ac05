export { IntroductionFields } from './components/IntroductionFields';
export { useSignOut } from './hooks/useSignOut';
export { IntroductionScreen } from './screens/IntroductionScreen';
export { SignInAgainScreen } from './screens/SignInAgainScreen';
export { WelcomeScreen } from './screens/WelcomeScreen';
