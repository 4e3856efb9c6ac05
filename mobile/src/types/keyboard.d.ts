import 'react-native';

// What react-native-web adds for a keyboard. A phone ignores it.
declare module 'react-native' {
  type KeyEvent = { nativeEvent: { key: string }; preventDefault: () => void };

  interface ViewProps {
    inert?: boolean;
    onKeyDown?: (event: KeyEvent) => void;
    onKeyUp?: (event: KeyEvent) => void;
  }
}
