import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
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

/** What every control is built on: a thumb's size, a pressed state, and a lock against double taps. */
export function Touch({
  role = 'button',
  onPress,
  disabled,
  style,
  children,
  ...rest
}: TouchProps): ReactNode {
  const { run, busy } = useAction(onPress);

  // A browser presses only plain buttons with the space bar.
  function pressWithSpace(event: KeyEvent): void {
    if (event.nativeEvent.key !== ' ' || role === 'button' || disabled) return;
    event.preventDefault();
    run();
  }

  return (
    <TouchableRipple
      {...rest}
      borderless
      role={role}
      aria-busy={busy}
      aria-disabled={disabled}
      disabled={disabled}
      rippleColor={palette.pressed}
      onPress={run}
      onKeyDown={pressWithSpace}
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
