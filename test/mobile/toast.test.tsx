import { fireEvent, screen } from '@testing-library/react-native';
import { Button, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';

import { useToast } from '@/hooks/useToast';

import { renderPart } from '../support/renderPart';

function ToastButton() {
  const showToast = useToast();
  return <Button title="Resend" onPress={() => showToast('A new code is on its way.')} />;
}

test('a toast is positioned above the open keyboard', () => {
  const keyboardState = { isVisible: true, height: 336 };
  useKeyboardState.mockImplementation((selector) => selector(keyboardState));
  renderPart(<ToastButton />);

  fireEvent.press(screen.getByRole('button'));

  const { bottom } = StyleSheet.flatten(screen.UNSAFE_getByType(Snackbar).props.wrapperStyle);
  expect(bottom).toBeGreaterThan(keyboardState.height);
});
