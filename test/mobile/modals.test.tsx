import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { Problem } from '@/components/form/FieldFrame';
import { useConfirm } from '@/components/modal/Confirm';
import { Sheet } from '@/components/modal/Sheet';

import { renderPart } from '../support/renderPart';

function DeleteButton() {
  const confirm = useConfirm();
  const options = { title: 'Delete this note?', body: 'It can’t be undone.', confirmLabel: 'Yes' };
  return <ActionButton label="Delete" onPress={() => confirm(options)} />;
}

beforeEach(() => AccessibilityInfo.announceForAccessibility.mockClear());

test('a component inside a sheet can open a confirmation dialog', async () => {
  renderPart(
    <Sheet title="Note" onClose={jest.fn()}>
      <DeleteButton />
    </Sheet>,
  );

  fireEvent.press(await screen.findByText('Delete'));

  expect(await screen.findByText('Delete this note?')).toBeTruthy();
});

test('a sheet announces its title to the screen reader', async () => {
  renderPart(<Sheet title="Choose a pet" onClose={jest.fn()} />);
  await screen.findByText('Choose a pet');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Choose a pet');
});

test('a field error is announced to the screen reader', () => {
  renderPart(<Problem message="The code has six digits." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'The code has six digits.',
  );
});
