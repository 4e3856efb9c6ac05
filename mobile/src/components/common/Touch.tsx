import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { AccessibilityProps, KeyEvent, StyleProp, ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { leastHeight } from '@/constants/measures';
import { palette } from '@/constants/palette';
import { useAction } from '@/hooks/useAction';

export type TouchProps = AccessibilityProps & {
  /** May return a promise: see `useAction`. */
  onPress: () => unknown;
  onLongPress?: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode | ((busy: boolean) => ReactNode);
};

/** The base of every control: a minimum target size, a pressed state and a double-tap lock. */
export function Touch({
  role = 'button',
  onPress,
  disabled,
  style,
  children,
  ...rest
}: TouchProps): ReactNode {
  const { run, busy } = useAction(onPress);
  // React Native maps `tab` to no iOS trait, so VoiceOver would announce it as static text.
  const platformRole = role === 'tab' && Platform.OS === 'ios' ? 'button' : role;

  // react-native-web handles the space key only when `role` is `button`.
  function handleKeyDown(event: KeyEvent): void {
    if (event.nativeEvent.key !== ' ' || role === 'button' || disabled) return;
    event.preventDefault();
    run();
  }

  return (
    <TouchableRipple
      {...rest}
      borderless
      role={platformRole}
      aria-busy={busy}
      aria-disabled={disabled}
      disabled={disabled}
      rippleColor={palette.pressed}
      onPress={run}
      onKeyDown={handleKeyDown}
      style={[styles.touch, style, disabled && styles.disabled]}
    >
      <>{typeof children === 'function' ? children(busy) : children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  touch: { minHeight: leastHeight.touch, justifyContent: 'center', overflow: 'hidden' },
  disabled: { opacity: 0.45 },
});
