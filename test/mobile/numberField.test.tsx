import { careKinds, MAX_WEIGHT } from '@sunpatch/rules/care/kinds';
import { screen, userEvent } from '@testing-library/react-native';

import { NumberField } from '@/components/form/NumberField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { useCheckedForm } from '@/hooks/useCheckedForm';

import { renderPart } from '../support/renderPart';

function WeightForm({ onSave }) {
  const form = useCheckedForm(careKinds.weight.content.pick(['value']), { value: null });
  return (
    <>
      <NumberField decimal control={form.control} name="value" label="Weight" max={MAX_WEIGHT} />
      <SubmitButton form={form} onSave={onSave} />
    </>
  );
}

/** Renders the form with `text` typed in, and returns its `onSave` mock. */
async function typeWeight(text) {
  const onSave = jest.fn();
  renderPart(<WeightForm onSave={onSave} />);
  await userEvent.type(screen.getByLabelText('Weight'), text);
  return onSave;
}

const pressButton = (name) => userEvent.press(screen.getByRole('button', { name }));

jest.useFakeTimers();

test('an ambiguous number is not submitted', async () => {
  const onSave = await typeWeight('1,200');
  await pressButton('Save');
  expect(onSave).not.toHaveBeenCalled();
});

test.each([1.255, 1255])('choosing the candidate %d for 1,255 submits it', async (value) => {
  const onSave = await typeWeight('1,255');
  await pressButton(String(value));
  await pressButton('Save');
  expect(onSave).toHaveBeenCalledWith({ value });
});
