import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { CallRow } from '@/features/help/components/CallRow';

import { renderPart } from '../support/renderPart';

function pressCallRow() {
  renderPart(<CallRow title="Your vet" phone="(555) 010-0199" />);
  fireEvent.press(screen.getByRole('button', { name: 'Call Your vet, (555) 010-0199' }));
}

test('opens a tel: URL on press', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  pressCallRow();
  await waitFor(() => expect(openUrl).toHaveBeenCalledWith('tel:5550100199'));
});

test('shows the number when the device cannot open the URL', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No handler for the tel: scheme'));
  pressCallRow();
  expect(await screen.findByText(/didn’t start. The number is \(555\) 010-0199/)).toBeOnTheScreen();
});
